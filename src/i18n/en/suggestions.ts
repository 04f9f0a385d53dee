export const suggestions = {
  title: 'Suggestions',
  summary_one: '{{media}} from this trip’s dates is not in the journal yet.',
  summary_other: '{{media}} from this trip’s dates are not in the journal yet.',
  groupTitle: 'Day {{dayNumber}} · {{period}}',
  groupSubtitle: '{{date}} · {{media}}',
  period: {
    morning: 'morning',
    afternoon: 'afternoon',
    evening: 'evening',
    night: 'night',
  },
  selectAll: 'Select all',
  deselect: 'Deselect',
  groupAction: '{{action}}: {{title}}',
  dismiss: 'Dismiss',
  restore_one: 'Show {{count, number}} dismissed item',
  restore_other: 'Show {{count, number}} dismissed items',
  add_one: 'Add {{media}} as a step',
  add_other: 'Add {{media}} as {{count}} steps',
  nothingSelected: 'Select photos to add',
  loadFailed: {
    library: 'Your photo library could not be read.',
    trip: 'This trip could not be opened.',
  },
  empty: {
    title: 'You are all caught up',
    message:
      'Photos from this trip’s dates show up here until they are in the journal.',
    action: 'Back to the trip',
  },
  denied: {
    title: 'Suggestions need your photos',
    requestable:
      'Roampost looks on this phone for photos from the trip’s dates. Nothing is uploaded until you add it.',
    blocked:
      'Open settings, choose Photos and allow access. Nothing is uploaded until you add it.',
  },
} as const;
