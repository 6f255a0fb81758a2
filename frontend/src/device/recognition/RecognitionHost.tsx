import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { jobWithId, useJobs } from './jobs';
import RecognitionPage from './RecognitionPage';
import type { Progress, Recognition } from './types';

const onProgress = async (id: number, progress: Progress) => jobWithId(id)?.report(progress);
const onDone = async (id: number, recognition: Recognition) => jobWithId(id)?.finish(recognition);

/** The system ends a web view that takes too much memory. Reloading it would only repeat that. */
function giveUp() {
  useJobs.getState().job?.finish({ fault: 'failed' });
  useJobs.setState({ isWanted: false });
}

/** Mounted once, outside the navigator, since a web view on a hidden screen may be paused. */
export function RecognitionHost() {
  const { isWanted, job } = useJobs();
  useEffect(() => () => useJobs.getState().job?.finish(null), []);
  if (!isWanted) return null;
  return (
    <View aria-hidden style={styles.unseen}>
      <RecognitionPage
        jobId={job?.id ?? 0}
        uri={job?.uri ?? null}
        wholePack={job?.wholePack ?? false}
        onProgress={onProgress}
        onDone={onDone}
        dom={{ onContentProcessDidTerminate: giveUp, onRenderProcessGone: giveUp }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
