// The phone's entry point: the app over the real device adapters.

import { createElement } from 'react'
import { AppRegistry } from 'react-native'

import { App } from '#app'
import { create_platform } from '#platform/platform.js'

import app_config from './app.json'

const platform = create_platform()

const Root = () => createElement(App, { platform })

AppRegistry.registerComponent(app_config.name, () => Root)
