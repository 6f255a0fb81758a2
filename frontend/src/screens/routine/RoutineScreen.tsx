import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, useState } from 'react';
import { RefreshControl, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { MAX_STEPS, slotFullMessage, type Slot } from '@porescore/core/shelf';
import { useShelf } from '@/api/shelf';
import { ActionButton, Notice, Screen, Text } from '@/components/base';
import { Disclaimer } from '@/components/domain/Disclaimer';
import { SlotSegments } from '@/components/domain/SlotSegments';
import { EmptyView, FailureView, LoadingView, OfflineBanner } from '@/components/state';
import { SLOT_ICONS } from '@/lib/appearance';
import { gradients, SchemeContext, usePalette } from '@/theme';
import { useRefresh } from '@/screens/shelf/useRefresh';
import { StepList } from './StepList';

const TIMES_OF_DAY: Record<Slot, string> = { am: 'morning', pm: 'night' };

export function RoutineScreen() {
  const navigation = useNavigation();
  const { routines, isPending, error } = useShelf();
  const refresh = useRefresh();
  const scrollRef = useAnimatedRef<ScrollView>();
  const [slot, setSlot] = useState<Slot>('am');
  const scheme = useContext(SchemeContext);
  const { page, tile } = usePalette();
  const isFocused = useIsFocused();
  const isNight = slot === 'pm';
  const stepCount = routines[slot].length;
  const addFromShelf = () => navigation.navigate('Shelf', { addTo: slot });

  function content() {
    if (isPending || (error && refresh.refreshing)) return <LoadingView />;
    if (error) return <FailureView error={error} onRetry={refresh.onRefresh} />;
    if (stepCount === 0) {
      return (
        <EmptyView
          icon={SLOT_ICONS[slot]}
          title={`No ${TIMES_OF_DAY[slot]} steps yet`}
          message="Choose products from your shelf, in the order you put them on."
          action={{ label: 'Add your first product', onPress: addFromShelf }}
        />
      );
    }
    return (
      <>
        <Text variant="caption" color="secondary">
          Hold and drag to reorder. Swipe left to remove.
        </Text>
        <SchemeContext value={scheme}>
          <StepList slot={slot} scrollRef={scrollRef} />
        </SchemeContext>
        {stepCount < MAX_STEPS ? (
          <ActionButton label="Add from shelf" icon="add" onPress={addFromShelf} />
        ) : (
          <Notice message={slotFullMessage(slot)} />
        )}
        <Disclaimer />
      </>
    );
  }

  return (
    <SchemeContext value={isNight ? 'dark' : scheme}>
      {isNight && isFocused && <StatusBar style="light" />}
      <Screen
        title="Routine"
        backdrop={isNight ? gradients.night : [page, tile[1]]}
        scrollRef={scrollRef}
        refreshControl={<RefreshControl {...refresh} />}
        actions={
          <ActionButton
            compact
            label="Shelf"
            variant="plain"
            icon="albums-outline"
            onPress={() => navigation.navigate('Shelf')}
          />
        }
      >
        <SlotSegments value={slot} onChange={setSlot} />
        <OfflineBanner message="Changes are saved on this phone and sent later." />
        {content()}
      </Screen>
    </SchemeContext>
  );
}
