import { matchContacts, MAX_CONTACT_HASHES, type Person } from '@porescore/core/contract/people';
import { useQuery } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { addressBook } from '@/device/contacts';
import type { ContactDetails } from '@/device/contactsTypes';
import { call } from '../client';
import { peopleKey } from './people';

const MATCHES_FRESH_MS = 24 * 60 * 60 * 1000;

export class ContactsRefused extends Error {}

async function hashesOf({ emails, phones }: ContactDetails): Promise<string[]> {
  // It carries every country's numbering plan, so it is loaded only when needed.
  const { normaliseEmail, normalisePhone } = await import('@porescore/core/contacts');
  const { regionCode } = getLocales()[0];
  const details = new Set([
    ...emails.flatMap((email) => normaliseEmail(email) ?? []),
    ...phones.flatMap((phone) => normalisePhone(phone, regionCode) ?? []),
  ]);
  return Promise.all(
    [...details].map((detail) => digestStringAsync(CryptoDigestAlgorithm.SHA256, detail)),
  );
}

/** Undefined if the text is not a phone number. */
export async function hashPhone(text: string): Promise<string | undefined> {
  return (await hashesOf({ emails: [], phones: [text] }))[0];
}

async function findMatches(): Promise<Person[]> {
  const details = await addressBook?.read();
  if (!details) throw new ContactsRefused();
  const hashes = await hashesOf(details);
  const found = new Map<string, Person>();
  for (let start = 0; start < hashes.length; start += MAX_CONTACT_HASHES) {
    const body = { hashes: hashes.slice(start, start + MAX_CONTACT_HASHES) };
    for (const person of (await call(matchContacts, { body })).items) found.set(person.id, person);
  }
  return [...found.values()];
}

/** `refetch` asks for permission. After a first match, an `automatic` one is renewed daily. */
export function useContactMatches({ automatic }: { automatic: boolean }) {
  const permission = useQuery({
    queryKey: ['contacts-permission'],
    queryFn: async () => (await addressBook?.isAllowed()) ?? false,
    gcTime: 0,
    meta: { persist: false },
  });
  return useQuery({
    queryKey: peopleKey('contacts'),
    queryFn: findMatches,
    // The permission is the phone's, so it does not show that this member has agreed.
    enabled: ({ state }) => automatic && permission.data === true && state.data !== undefined,
    staleTime: MATCHES_FRESH_MS,
  });
}
