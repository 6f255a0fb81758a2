import { createContext, useContext, useState, type PropsWithChildren } from 'react';

interface Consent {
  acceptedAt: string | null;
  /** An account was asked for without it. */
  isMissing: boolean;
  setAccepted: (accepted: boolean) => void;
  /** Gives the time of acceptance, or null after marking it as missing. */
  requireDisclaimer: () => string | null;
}

const ConsentContext = createContext<Consent | null>(null);

/** Lasts only while signed out, so that one person's acceptance never counts for the next. */
export function ConsentProvider({ children }: PropsWithChildren) {
  const [acceptedAt, setAcceptedAt] = useState<string | null>(null);
  const [wasRequired, setWasRequired] = useState(false);
  const consent: Consent = {
    acceptedAt,
    isMissing: wasRequired && !acceptedAt,
    setAccepted: (accepted) => setAcceptedAt(accepted ? new Date().toISOString() : null),
    requireDisclaimer: () => {
      setWasRequired(true);
      return acceptedAt;
    },
  };
  return <ConsentContext value={consent}>{children}</ConsentContext>;
}

export function useConsent(): Consent {
  const consent = useContext(ConsentContext);
  if (!consent) throw new Error('useConsent needs a ConsentProvider.');
  return consent;
}
