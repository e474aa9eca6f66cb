/** Returns the first letter or digit of the first two words of `name`, in upper case. */
export function getInitials(name) {
  const initials = name.split(' ').flatMap(word => /[\p{L}\d]/u.exec(word) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}
