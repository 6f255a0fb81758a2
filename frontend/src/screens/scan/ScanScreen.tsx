import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { ScrollView, TextInput } from 'react-native';
import { ActionButton, Screen } from '@/components/base';
import { ErrorNotice, OfflineBanner } from '@/components/state';
import { LabelCapture } from '@/screens/camera/LabelCapture';
import { AllowanceLine } from '@/screens/premium/AllowanceLine';
import { useScanDraft } from '@/store/scanDraft';
import { DraftLabelCard } from './DraftLabelCard';
import { DraftProductCard } from './DraftProductCard';
import { RecentScans } from './RecentScans';
import { useSubmitDraft, type DraftErrors } from './useSubmitDraft';

const NO_ERRORS: DraftErrors = {};

export function ScanScreen() {
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const textRef = useRef<TextInput>(null);
  const nameRef = useRef<TextInput>(null);
  const brandRef = useRef<TextInput>(null);
  const [errors, setErrors] = useState(NO_ERRORS);
  useEffect(() => useScanDraft.subscribe(() => setErrors(NO_ERRORS)), []);

  const { submit, failure } = useSubmitDraft({
    onInvalid(found) {
      setErrors(found);
      (found.text ? textRef : found.name ? nameRef : brandRef).current?.focus();
    },
    onReturnFromScore: () => scrollRef.current?.scrollTo({ y: 0, animated: false }),
  });

  return (
    <Screen
      title="Scan a label"
      scrollRef={scrollRef}
      actions={
        <ActionButton
          compact
          variant="plain"
          icon="search-outline"
          label="Search"
          aria-label="Search products"
          onPress={() => navigation.navigate('ProductSearch')}
        />
      }
      footer={
        <>
          <ErrorNotice error={failure} onRetry={submit} />
          <ActionButton label="Get Pore Score" onPress={submit} />
        </>
      }
    >
      <AllowanceLine />
      <OfflineBanner message="Scoring still works. Your scans are sent when you are back online." />
      <LabelCapture />
      <DraftLabelCard inputRef={textRef} error={errors.text} />
      <DraftProductCard nameRef={nameRef} brandRef={brandRef} errors={errors} />
      <RecentScans />
    </Screen>
  );
}
