import type { Campus } from '@student-social/contract/campuses';
import type { Place } from '@student-social/contract/common';
import { matchesSearch } from '@student-social/contract/search';
import { campusName } from './campus-name';
import { counted } from './format';

export const EVERYWHERE: Place = {};

export type PlaceKind = 'all' | 'campus' | 'institution' | 'town';

export interface PlaceOption {
  kind: PlaceKind;
  place: Place;
  name: string;
  detail: string;
  campuses: Campus[];
}

/** Keeps only what names a place, from a screen's params or a link. */
export function placeFrom({ campusId, institution, town }: Place = EVERYWHERE): Place {
  if (campusId) return { campusId };
  if (institution) return { institution };
  return town ? { town } : EVERYWHERE;
}

/** Equal for the same place, and empty for all campuses. */
export function placeKey(place: Place): string {
  return Object.entries(placeFrom(place)).flat().join(':').toLowerCase();
}

export function placeHolds({ campusId, institution, town }: Place, campus: Campus): boolean {
  const isAmong = (wanted: string | undefined, ...names: string[]): boolean =>
    !wanted || names.some((name) => name.toLowerCase() === wanted.toLowerCase());
  return (
    isAmong(campusId, campus.id) &&
    isAmong(institution, campus.institutionShort, campus.institution) &&
    isAmong(town, campus.town)
  );
}

export function placeName({ campusId, institution, town }: Place, campuses: Campus[]): string {
  if (!campusId) return institution || town || 'All campuses';
  const campus = campuses.find(({ id }) => id === campusId);
  return campus ? campusName(campus) : 'Campus';
}

export function campusOption(campus: Campus): PlaceOption {
  return {
    kind: 'campus',
    place: { campusId: campus.id },
    name: campusName(campus),
    detail: campus.town,
    campuses: [campus],
  };
}

/** Everywhere, then each institution, town and campus. "Other / distance learning" is no institution and in no town. */
export function placeOptions(campuses: Campus[]): PlaceOption[] {
  const located = campuses.filter(({ name, institution }) => name !== institution);
  const grouped = (field: 'institutionShort' | 'town'): [string, Campus[]][] =>
    [...new Set(located.map((campus) => campus[field]))]
      .map((name): [string, Campus[]] => [name, located.filter((campus) => campus[field] === name)])
      .sort(([nameA, a], [nameB, b]) => b.length - a.length || nameA.localeCompare(nameB));

  return [
    { kind: 'all', place: EVERYWHERE, name: placeName(EVERYWHERE, campuses), detail: 'The whole country', campuses },
    ...grouped('institutionShort').map(([name, members]): PlaceOption => ({
      kind: 'institution',
      place: { institution: name },
      name,
      detail: members[0]?.institution ?? '',
      campuses: members,
    })),
    ...grouped('town').map(([name, members]): PlaceOption => ({
      kind: 'town',
      place: { town: name },
      name,
      detail: counted(members.length, 'campus', 'campuses'),
      campuses: members,
    })),
    ...campuses.map(campusOption),
  ];
}

/** A campus is also found by its town and its institution's full name. */
export function optionMatches({ kind, name, campuses: [first] }: PlaceOption, typed: string): boolean {
  const also = { campus: [first?.institution, first?.town], institution: [first?.institution], town: [], all: [] }[
    kind
  ];
  return matchesSearch([name, ...also].join(' '), typed);
}
