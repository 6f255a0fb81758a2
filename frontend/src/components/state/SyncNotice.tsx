import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { messageOf, NotSaved } from '@/api/errors';
import { queue, useSyncView } from '@/api/sync';
import { ActionButton, Notice, toast } from '@/components/base';
import { fixedColors, radii, spacing } from '@/theme';

const showFailure = (error: unknown) => toast.error(messageOf(error));

function Floating({ children }: { children: ReactNode }) {
  const top = useSafeAreaInsets().top + spacing.sm;
  return <View style={[styles.floating, { top }]}>{children}</View>;
}

function Choice(props: { label: string; onPress: () => void }) {
  return <ActionButton compact variant="outline" {...props} />;
}

/** Shows over any screen a write that did not get through. */
export function SyncNotice() {
  const { refused, stuck, error } = useSyncView();
  const [setAside, setSetAside] = useState<string[]>([]);
  const [first] = refused;

  if (first?.refusal !== undefined) {
    const dismiss = (ids: string[]) =>
      Promise.all(ids.map((id) => queue().dismiss(id))).catch(showFailure);
    return (
      <Floating>
        <Notice tone="high" title={`Not saved: ${first.description}`} message={first.refusal}>
          <Choice label="Dismiss" onPress={() => dismiss([first.id])} />
          {refused.length > 1 && (
            <Choice
              label={`Dismiss all ${refused.length}`}
              onPress={() => dismiss(refused.map(({ id }) => id))}
            />
          )}
        </Notice>
      </Floating>
    );
  }

  if (stuck && !setAside.includes(stuck.id)) {
    return (
      <Floating>
        <Notice
          tone="caution"
          title={`Still waiting: ${stuck.description}`}
          message="The server keeps failing on this change, and later ones wait behind it."
        >
          <Choice label="Keep trying" onPress={() => setSetAside([...setAside, stuck.id])} />
          <Choice label="Skip it" onPress={() => queue().skip(stuck).catch(showFailure)} />
        </Notice>
      </Floating>
    );
  }

  if (error instanceof NotSaved && !setAside.includes(error.message)) {
    return (
      <Floating>
        <Notice
          tone="high"
          title="Your phone’s storage is not working"
          message="Your shelf may be out of date when you are offline. Free some storage."
        >
          <Choice label="Dismiss" onPress={() => setSetAside([...setAside, error.message])} />
        </Notice>
      </Floating>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    zIndex: 1,
    borderRadius: radii.row,
    boxShadow: fixedColors.actionShadow,
  },
});
