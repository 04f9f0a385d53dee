export const REQUIRED_SERVER_VERSION = '1.0.0';

function parseVersion(version: string): number[] {
  return version.split('.').map(part => Number.parseInt(part, 10) || 0);
}

export function isServerOutdated(version: string): boolean {
  const actualParts = parseVersion(version);
  const firstDifference = parseVersion(REQUIRED_SERVER_VERSION)
    .map((requiredPart, index) => (actualParts[index] ?? 0) - requiredPart)
    .find(difference => difference !== 0);
  return firstDifference !== undefined && firstDifference < 0;
}
