import type { AddressBook } from './contactsTypes';

/** The Contact Picker API, which only some phones' browsers have. */
interface ContactPicker {
  select(
    fields: string[],
    options: { multiple: boolean },
  ): Promise<{ email?: string[]; tel?: string[] }[]>;
}

const picker = (navigator as { contacts?: ContactPicker }).contacts;

export const addressBook: AddressBook | null = picker
  ? {
      isAllowed: async () => false,

      async read() {
        const chosen = await picker.select(['email', 'tel'], { multiple: true });
        if (chosen.length === 0) return null;
        return {
          emails: chosen.flatMap(({ email }) => email ?? []),
          phones: chosen.flatMap(({ tel }) => tel ?? []),
        };
      },
    }
  : null;
