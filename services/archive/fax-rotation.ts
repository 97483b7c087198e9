import { type Rotation, rotationSchema } from '@/domain/models/primitives';

import type { AccountValueStore } from '../storage/key-registry';

export async function readFaxRotation(values: AccountValueStore, faxId: string): Promise<Rotation> {
  return (await values.readValue(`archive/rotations/${faxId}`, rotationSchema)) ?? 0;
}

export function writeFaxRotation(
  values: AccountValueStore,
  faxId: string,
  rotation: Rotation,
): Promise<void> {
  return values.writeValue(`archive/rotations/${faxId}`, rotation);
}
