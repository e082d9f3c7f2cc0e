// miniaudio, reduced to its WAV codec (dr_wav). Every user includes this header, so that all see the same options.

#pragma once

#define MA_NO_DEVICE_IO
#define MA_NO_ENGINE
#define MA_NO_FLAC
#define MA_NO_GENERATION
#define MA_NO_MP3
#define MA_NO_NODE_GRAPH
#define MA_NO_RESOURCE_MANAGER
#define MA_NO_RUNTIME_LINKING
#define MA_NO_THREADING

#include <audioapi/libs/miniaudio/miniaudio.h>
