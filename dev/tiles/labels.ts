import { type City, TILE_SIZE } from './mapData';

const CELL_WIDTH = 96;
const CELL_HEIGHT = 60;

const labelsByZoom = new Map<number, City[]>();

/**
 * Selects the largest cities whose labels stay apart at `zoom`. The selection
 * covers the whole world, so that a label continues across tile edges.
 */
export function selectLabels(cities: City[], zoom: number): City[] {
  const cachedLabels = labelsByZoom.get(zoom);
  if (cachedLabels) {
    return cachedLabels;
  }
  const worldSize = TILE_SIZE * 2 ** zoom;
  const minimumPopulation = 12_000_000 / 2.6 ** zoom;
  const labelsByCell = new Map<string, City>();
  for (const city of cities) {
    if (city.population < minimumPopulation) {
      break;
    }
    const column = Math.floor((city.x * worldSize) / CELL_WIDTH);
    const row = Math.floor((city.y * worldSize) / CELL_HEIGHT);
    const overlapsLabel = [-1, 0, 1].some(columnOffset =>
      [-1, 0, 1].some(rowOffset => {
        const label = labelsByCell.get(
          `${column + columnOffset}/${row + rowOffset}`,
        );
        return (
          label &&
          Math.abs(label.x - city.x) * worldSize < CELL_WIDTH &&
          Math.abs(label.y - city.y) * worldSize < CELL_HEIGHT
        );
      }),
    );
    if (!overlapsLabel) {
      labelsByCell.set(`${column}/${row}`, city);
    }
  }
  const labels = [...labelsByCell.values()];
  labelsByZoom.set(zoom, labels);
  return labels;
}
