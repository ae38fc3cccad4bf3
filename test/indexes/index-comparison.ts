/**
 * The fields that queries compare only with `==` or `in`. The emulator reports a query of equalities alone, which needs
 * no composite index, in the same form as one that also has an ascending range or order, which does.
 */
const EQUALITY_FIELD = /^(.+_id|(.+_)?status|state|currency|acknowledged_at)$/;

/** Returns null for equalities alone. The order of the leading equalities does not matter, so they are sorted. */
function formatIndex(collectionGroup, fields) {
  const orderedFieldIndex = fields.findIndex(({ fieldPath }) => !EQUALITY_FIELD.test(fieldPath));
  if (orderedFieldIndex === -1) return null;

  const equalities = fields.slice(0, orderedFieldIndex).map(({ fieldPath }) => fieldPath);
  const orders = fields.slice(orderedFieldIndex).map(({ fieldPath, order }) => `${fieldPath} ${order}`);
  return `${collectionGroup}: ${[...equalities.sort(), ...orders].join(', ')}`;
}

/** `reports` is from the emulator's `indexUsage`, and `declaredIndexes` from firestore.indexes.json. */
export function listMissingIndexes(reports, declaredIndexes) {
  const declaredShapes = declaredIndexes.map(({ collectionGroup, fields }) => formatIndex(collectionGroup, fields));
  const requiredShapes = reports.map(({ index: { name, fields } }) =>
    formatIndex(
      name.match(/collectionGroups\/([^/]+)/)[1],
      fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    ),
  );
  return requiredShapes.filter((shape) => shape !== null && !declaredShapes.includes(shape));
}
