const LOCAL_PART = /^[^\s@,;:<>()[\]\\"]+$/;
const DOMAIN = /^[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

/** The address in lower case, or null if it is not a single address. */
export function normaliseEmail(typed: string): string | null {
  const email = typed.trim().toLowerCase();
  const [local = '', domain = '', ...more] = email.split('@');
  return email.length <= 254 && more.length === 0 && LOCAL_PART.test(local) && DOMAIN.test(domain)
    ? email
    : null;
}
