import { isolateRightToLeft } from '@roadtill/core';

/** Joins the non-empty `parts` of a subtitle: "C-0142 · 14 Quay Road". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).map(isolateRightToLeft).join(' · ');
}
