export function pickFields<Row, Name extends keyof Row>(
  row: Row,
  names: readonly Name[],
): Pick<Row, Name> {
  const entries = names.map(name => [name, row[name]]);
  return Object.fromEntries(entries) as Pick<Row, Name>;
}
