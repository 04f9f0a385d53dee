import * as L from 'leaflet';
import { MapPin } from 'lucide-react';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { PinCluster } from '../../src/domain/pins';
import { getCoverMedia } from '../../src/domain/tripSummary';
import type { Step } from '../../src/domain/types';
import { buildMediaUrl } from '../data/pageData';
import { t } from '../strings';

const SELECTED_Z_INDEX_OFFSET = 1000;

interface PhotoPinProps {
  map: L.Map;
  cluster: PinCluster;
  /** The step whose cover the pin shows. */
  step: Step;
  title: string;
  onClick(): void;
}

export function PhotoPin({
  map,
  cluster,
  step,
  title,
  onClick,
}: PhotoPinProps) {
  const [element] = useState(() => document.createElement('div'));
  const { lat, lon } = cluster.position;
  const { isSelected } = cluster;
  const placeCount = isSelected ? 1 : cluster.members.length;
  const cover = getCoverMedia(step);

  const [marker] = useState(() =>
    L.marker([lat, lon], {
      icon: L.divIcon({ html: element, className: '', iconSize: [0, 0] }),
      // The button inside takes the focus.
      keyboard: false,
      autoPanOnFocus: false,
    }),
  );
  useEffect(() => {
    marker.addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, marker]);
  useEffect(() => {
    marker
      .setLatLng([lat, lon])
      .setZIndexOffset(isSelected ? SELECTED_Z_INDEX_OFFSET : 0);
  }, [marker, lat, lon, isSelected]);

  return createPortal(
    <button
      type="button"
      className="pin"
      aria-current={isSelected}
      aria-label={
        placeCount > 1
          ? t('trips:view.cluster', { count: placeCount })
          : t('trips:view.pin', { title })
      }
      title={placeCount > 1 ? undefined : title}
      style={{ backgroundColor: cover?.dominantColor ?? undefined }}
      onClick={onClick}
    >
      {cover ? (
        <img src={buildMediaUrl(cover.id, 'icon')} alt="" draggable={false} />
      ) : (
        <MapPin size={18} />
      )}
      {placeCount > 1 && <span className="count">{placeCount}</span>}
    </button>,
    element,
  );
}
