import { groupNotesByDate } from './groupNotesByDate';
import { buildNewNote } from './noteChanges';

const NOW = new Date('2027-01-08T09:00');

function buildDatedNote(localTime, isPinned = false) {
  return { ...buildNewNote('text'), updatedAt: new Date(localTime).toISOString(), isPinned };
}

it.each([
  ['2027-01-09T00:00', { kind: 'today' }],
  ['2027-01-08T00:00', { kind: 'today' }],
  ['2027-01-07T23:59', { kind: 'yesterday' }],
  ['2027-01-06T23:59', { kind: 'previous7Days' }],
  ['2027-01-01T00:00', { kind: 'previous7Days' }],
  ['2026-12-31T23:59', { kind: 'previous30Days' }],
  ['2026-12-09T00:00', { kind: 'previous30Days' }],
  ['2026-12-08T23:59', { kind: 'month', monthStart: new Date('2026-12-01T00:00') }],
])('on 8 January 2027, puts a note of %s under %j', (localTime, expected) => {
  expect(groupNotesByDate([buildDatedNote(localTime)], NOW)[0].heading).toEqual(expected);
});

it('makes one group for pinned notes and one for each period', () => {
  const notes = [
    buildDatedNote('2020-01-01T00:00', true),
    buildDatedNote('2027-01-08T08:00'),
    buildDatedNote('2026-11-30T00:00'),
    buildDatedNote('2026-11-01T00:00'),
    buildDatedNote('2025-11-01T00:00'),
  ];

  const groups = groupNotesByDate(notes, NOW);

  expect(groups.map((group) => [group.heading.kind, group.notes.length])).toEqual([
    ['pinned', 1],
    ['today', 1],
    ['month', 2],
    ['month', 1],
  ]);
});
