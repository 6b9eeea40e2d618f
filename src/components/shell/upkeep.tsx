import { useCreditsUpkeep } from '@/hooks/use-credits-upkeep';
import { useExporterPreload } from '@/hooks/use-exporter-preload';
import { useInterruptedPick } from '@/hooks/use-interrupted-pick';
import { useSettlingUp } from '@/hooks/use-settling-up';

/** Work that belongs to no screen. As a component of its own, its changes redraw nothing. */
export function Upkeep(): null {
  useCreditsUpkeep();
  useSettlingUp();
  useInterruptedPick();
  useExporterPreload();
  return null;
}
