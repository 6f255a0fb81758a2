import { useState } from 'react';
import { ActionButton, Notice } from '@/components/base';
import { PackTextSheet } from './PackTextSheet';
import type { PhotoSession } from './photoSession';
import { session } from './session';
import { FAULTS } from './wording';

interface FailureNoticeProps {
  failure: NonNullable<PhotoSession['failure']>;
  onRetake: () => void;
}

export function FailureNotice({
  failure: { fault, purpose, uri, text },
  onRetake,
}: FailureNoticeProps) {
  const [showsText, setShowsText] = useState(false);
  const isPhotoGood = uri && (fault === 'unloaded' || fault === 'failed');
  return (
    <Notice tone="high" message={FAULTS[fault]}>
      {isPhotoGood ? (
        <ActionButton
          compact
          variant="outline"
          icon="refresh"
          label="Try again"
          onPress={() => session.addPhoto(uri, purpose)}
        />
      ) : (
        <ActionButton
          compact
          variant="outline"
          icon="camera-outline"
          label="Retake"
          onPress={onRetake}
        />
      )}
      {text && (
        <ActionButton
          compact
          variant="outline"
          label="See its text"
          onPress={() => setShowsText(true)}
        />
      )}
      {showsText && <PackTextSheet text={text} onClose={() => setShowsText(false)} />}
    </Notice>
  );
}
