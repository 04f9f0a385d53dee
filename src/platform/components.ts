import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Bounds, Position } from '../domain/types';

export interface MapMarker {
  id: string;
  position: Position;
  /** Width and height of `content`, which is centred on `position`. */
  size: number;
  content: ReactElement;
  zIndex: number;
  accessibilityLabel: string;
}

export type MapCamera =
  | { type: 'bounds'; bounds: Bounds; maxZoom: number }
  /** Without `zoom`, the current zoom is kept. */
  | { type: 'center'; center: Position; zoom?: number };

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewport {
  bounds: Bounds;
  /** At zoom z the world is 256 * 2^z points wide. */
  zoom: number;
}

export interface RouteMapProps {
  /** A raster template with `{z}`, `{x}` and `{y}`. The caller draws the attribution. */
  tileUrl: string;
  /** Longitudes are unwrapped: neighbours never differ by more than 180. */
  route: Position[];
  markers: MapMarker[];
  /** The map moves whenever this object's identity changes. */
  camera: MapCamera;
  /** The margins that overlays cover; the camera frames the remaining area. */
  padding: MapPadding;
  isInteractive: boolean;
  isOffline: boolean;
  onMarkerPress?(markerId: string): void;
  onMapPress?(position: Position): void;
  /** Called after the first layout and after every camera movement. */
  onViewportChange?(viewport: MapViewport): void;
  style?: StyleProp<ViewStyle>;
}

export interface VideoSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Plays in a loop, without controls. */
export interface VideoPlayerProps {
  source: VideoSource;
  isPaused: boolean;
  isMuted: boolean;
  resizeMode: 'cover' | 'contain';
  onProgress(playedFraction: number): void;
  onError(): void;
  style?: StyleProp<ViewStyle>;
}

/** Mounted only while the camera permission is granted. */
export interface QrScannerProps {
  onScan(text: string): void;
  style?: StyleProp<ViewStyle>;
}

/** Opens the system picker when mounted. Dates are in the device's time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
  title: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}
