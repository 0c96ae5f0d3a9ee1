/** formatCount(2, 'order') returns "2 orders". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts of a detail line with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name) {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  const initials = words.slice(0, 2).map((word) => Array.from(word)[0]);
  return initials.join('').toUpperCase();
}
