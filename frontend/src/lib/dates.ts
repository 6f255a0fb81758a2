/** "6 Jan 2027", in the phone's time zone. */
export function formatDate(instant: string | Date): string {
  return new Date(instant).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}
