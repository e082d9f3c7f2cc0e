// The progress of an import of several files, above the result of each finished one.

import { FlatList, StyleSheet, View } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'

import { CONTENT_COLUMN, MARGIN } from '#styles/metrics.js'
import { SectionHeader } from '#views/components/common/section-header.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Display } from '#views/components/display/display.jsx'
import { Readout } from '#views/components/display/readout.jsx'
import { SegmentBar } from '#views/components/display/segment-bar.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'

import { ImportResultRow } from './import-result-row.jsx'

const summarise_results = (results) => ['saved', 'skipped', 'failed']
  .map((outcome) => ({ outcome, count: results.filter((result) => result.outcome === outcome).length }))
  .filter(({ outcome, count }) => count > 0 || outcome === 'saved')
  .map(({ outcome, count }) => `${count} ${outcome}`)
  .join(', ')

const describe_progress = ({ status, was_stopped, file_count, current_name, results }) => status === 'importing'
  ? { label: 'IMPORTING', file_number: Math.min(file_count, results.length + 1), caption: current_name }
  : { label: was_stopped ? 'STOPPED' : 'COMPLETE', file_number: results.length, caption: summarise_results(results) }

const render_result = ({ item }) => <ImportResultRow result={item} />

// `file_progress` is a shared value with the progress of the current file.
export const BatchImport = ({ batch, file_progress }) => {
  const { label, file_number, caption } = describe_progress(batch)
  const { status, file_count, results: { length: result_count } } = batch
  const is_importing = status === 'importing'
  const fraction = useDerivedValue(() => (result_count + (is_importing ? file_progress.get() : 0)) / file_count)
  useAnnouncement(is_importing ? null : caption)

  const header = (
    <View style={styles.header}>
      <Display accessible role='progressbar' aria-label={`${label}: ${file_number} of ${file_count}. ${caption}`}>
        <Text variant='display_label' color='text_secondary'>{label}</Text>
        <Readout>{file_number}/{file_count}</Readout>
        <View style={styles.bar}><SegmentBar fraction={fraction} /></View>
        <Text variant='display_label' color='text_secondary' numberOfLines={is_importing ? 1 : 2}>{caption}</Text>
      </Display>
      <SectionHeader title='Finished' count={result_count} />
    </View>
  )

  return (
    <FlatList
      data={batch.results}
      renderItem={render_result}
      ListHeaderComponent={header}
      contentContainerStyle={CONTENT_COLUMN}
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: MARGIN, padding: MARGIN, paddingBottom: 4 },
  bar: { marginTop: 4, marginBottom: 8 }
})
