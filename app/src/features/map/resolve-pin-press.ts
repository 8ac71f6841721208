import type { Position } from '@aco/domain/contact-links';
import type { CustomerRef } from '../../core/customers/find-customer';
import { MAX_MAP_ZOOM, type MapPress } from '../../hooks/map-engine';
import { findPressedMarker } from '../../widgets/map/markers';

type PinPressTarget =
  | { kind: 'customer'; ref: CustomerRef }
  | { kind: 'cluster'; center: Position; zoom: number }
  /** A cluster that no zoom separates. */
  | { kind: 'stack'; refs: CustomerRef[] };

export async function resolvePinPress(press: MapPress): Promise<PinPressTarget | null> {
  const marker = findPressedMarker(press);
  if (!marker) return null;
  const { ref, cluster_id: clusterId, point_count: pinCount } = marker.properties;
  if (clusterId === undefined) return { kind: 'customer', ref: String(ref) };

  const zoom = await press.source.getClusterExpansionZoom(Number(clusterId));
  if (zoom <= MAX_MAP_ZOOM) return { kind: 'cluster', center: marker.position, zoom };
  const leaves = await press.source.getClusterLeaves(Number(clusterId), Number(pinCount), 0);
  return { kind: 'stack', refs: leaves.map(({ properties }) => String(properties?.ref)) };
}
