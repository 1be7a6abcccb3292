import type { ClassRosterResponse, RosterEntryResponse } from '@/api/generated';

const SECTIONS = ['booked', 'walkIns', 'waitlist'] as const;

interface ClassRowData {
  type: 'class';
  id: string;
  roster: ClassRosterResponse;
}

export interface EntryRowData {
  type: 'entry';
  id: string;
  roster: ClassRosterResponse;
  section: (typeof SECTIONS)[number];
  /** The index of `entry` in its section. */
  index: number;
  entry: RosterEntryResponse;
}

export type RosterRowData = ClassRowData | EntryRowData;

function buildEntryRows(roster: ClassRosterResponse): EntryRowData[] {
  return SECTIONS.flatMap((section) =>
    roster[section].map((entry, index) => ({
      type: 'entry',
      id: `${roster.classSession.id}/${section}/${entry.attendee.id}`,
      roster,
      section,
      index,
      entry,
    })),
  );
}

/** Returns a row for each class. The entries of `expandedClassId` follow its row. */
export function buildRosterRows(
  rosters: ClassRosterResponse[],
  expandedClassId: string | undefined,
): RosterRowData[] {
  return rosters.flatMap((roster) => {
    const { id } = roster.classSession;
    return [
      { type: 'class', id, roster },
      ...(id === expandedClassId ? buildEntryRows(roster) : []),
    ];
  });
}
