export function getCommentDraftPrefix(tripId: string): string {
  return `commentDraft/${tripId}/`;
}
