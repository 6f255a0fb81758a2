import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import type { AddressBook } from './contactsTypes';

export const addressBook: AddressBook | null = {
  isAllowed: async () => (await getPermissionsAsync()).granted,

  async read() {
    if (!(await requestPermissionsAsync()).granted) return null;
    const contacts = await Contact.getAllDetails([ContactField.EMAILS, ContactField.PHONES]);
    return {
      emails: contacts.flatMap(({ emails }) => emails.flatMap(({ address }) => address ?? [])),
      phones: contacts.flatMap(({ phones }) => phones.flatMap(({ number }) => number ?? [])),
    };
  },
};
