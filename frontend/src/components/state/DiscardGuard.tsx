import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { DiscardDialog } from './DiscardDialog';

/** While active, asks before the screen is left, or the page reloaded, with changes unsaved. */
export function DiscardGuard({ active }: { active: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => setLeaving(data.action));

  useEffect(() => {
    if (!active || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [active]);

  if (!leaving) return null;
  return (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(leaving)}
      onKeep={() => setLeaving(undefined)}
    />
  );
}
