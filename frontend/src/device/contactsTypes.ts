export interface ContactDetails {
  emails: string[];
  phones: string[];
}

/** Names are never read. */
export interface AddressBook {
  /** Whether `read` would answer without asking the member. */
  isAllowed(): Promise<boolean>;
  /** Asks for permission if need be. Gives null if the member refuses. */
  read(): Promise<ContactDetails | null>;
}
