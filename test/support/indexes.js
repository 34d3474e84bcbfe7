import { readFileSync } from 'node:fs';

export const { indexes, fieldOverrides } = JSON.parse(
  readFileSync(new URL('../../firestore.indexes.json', import.meta.url)),
);

const MOST_DISJUNCTIONS = 30;

const filtersOf = where =>
  where?.compositeFilter
    ? where.compositeFilter.filters.flatMap(filtersOf)
    : where
      ? [where.fieldFilter]
      : [];

function hasSingleFieldIndex({ collectionGroup, queryScope }, path) {
  const override = fieldOverrides.find(
    each => each.collectionGroup === collectionGroup && each.fieldPath === path,
  );
  return override
    ? override.indexes.some(index => index.queryScope === queryScope)
    : queryScope === 'COLLECTION';
}

/**
 * Whether firestore.indexes.json serves a query in its wire form. Firestore merges indexes that end
 * in the query's sort, as long as they cover its equality filters between them.
 */
export function isIndexed({
  from: [{ collectionId, allDescendants }],
  where,
  orderBy = [],
}) {
  const place = {
    collectionGroup: collectionId,
    queryScope: allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION',
  };
  const filters = filtersOf(where);
  const pathsOf = list => list.map(({ field }) => field.fieldPath);
  const ranges = pathsOf(filters.filter(({ op }) => /THAN|NOT/.test(op)));
  const equalities = pathsOf(filters).filter(path => !ranges.includes(path));
  const sorts = orderBy.filter(({ field }) => field.fieldPath !== '__name__');
  // A range sorts by its own field unless the query says otherwise.
  if (sorts.length === 0 && ranges.length > 0)
    sorts.push({ field: { fieldPath: ranges[0] }, direction: 'ASCENDING' });
  const [sortPath] = pathsOf(sorts);
  const disjunctions = filters.reduce(
    (count, { value }) => count * (value.arrayValue?.values.length ?? 1),
    1,
  );

  if (
    disjunctions > MOST_DISJUNCTIONS ||
    sorts.length > 1 ||
    ranges.some(path => path !== sortPath)
  )
    return false;
  if (equalities.length === 0)
    return !sortPath || hasSingleFieldIndex(place, sortPath);

  const covered = indexes
    .filter(
      index =>
        index.collectionGroup === place.collectionGroup &&
        index.queryScope === place.queryScope,
    )
    .filter(
      ({ fields }) =>
        !sortPath ||
        (fields.at(-1).fieldPath === sortPath &&
          fields.at(-1).order === sorts[0].direction),
    )
    .map(({ fields }) =>
      fields
        .map(({ fieldPath }) => fieldPath)
        .filter(path => path !== sortPath),
    )
    .filter(paths => paths.every(path => equalities.includes(path)))
    .flat();
  return equalities.every(
    path =>
      covered.includes(path) || (!sortPath && hasSingleFieldIndex(place, path)),
  );
}
