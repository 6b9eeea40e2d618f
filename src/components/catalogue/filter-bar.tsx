import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { countOptions, FACETS, type Facet, type FacetValue } from '@/catalogue/filters';
import type { Style } from '@/catalogue/types';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { useMessages } from '@/hooks/use-messages';
import { CATALOGUE } from '@/i18n/catalogue';
import { STYLE_TERMS } from '@/i18n/style-terms';
import { useBrowsing } from '@/stores/browsing';
import { classNames } from '@/utils/class-names';

function useOptionLabel(facet: Facet): (value: FacetValue | undefined) => string {
  const { any } = useMessages(CATALOGUE);
  const terms = useMessages(STYLE_TERMS);
  return (value) => {
    if (value === undefined) return any;
    if (facet === 'era') return terms.era(Number(value));
    const labels: Record<string, string> = terms[facet];
    return labels[value];
  };
}

interface FacetChipProps {
  facet: Facet;
  onOpen: (facet: Facet) => void;
}

const FacetChip = memo(function FacetChip({ facet, onOpen }: FacetChipProps): ReactElement {
  const name = useMessages(CATALOGUE).facets[facet];
  const value = useBrowsing(({ filters }) => filters[facet]);
  const choice = useOptionLabel(facet)(value);
  return (
    <Chip
      role="button"
      aria-label={`${name}: ${choice}`}
      label={value === undefined ? name : choice}
      selected={value !== undefined}
      trailingIcon="chevron-down"
      onPress={() => onOpen(facet)}
      className="gap-0.5 pr-2.5"
    />
  );
});

interface FacetSheetProps {
  facet: Facet;
  candidates: readonly Style[];
  onClose: () => void;
}

function FacetSheet({ facet, candidates, onClose }: FacetSheetProps): ReactElement {
  const name = useMessages(CATALOGUE).facets[facet];
  const labelOf = useOptionLabel(facet);
  const { filters, refine } = useBrowsing();
  const options = countOptions(candidates, filters, facet);
  // Two to a line, so "Any" takes a line of its own when it would leave the last one alone.
  const anyAlone = options.length % 2 === 1;

  function choose(value: FacetValue | undefined): void {
    refine({ filters: { ...filters, [facet]: value } });
    onClose();
  }

  return (
    <Sheet open title={name} onClose={onClose}>
      <View role="radiogroup" aria-label={name} className="flex-row flex-wrap gap-2 pb-2">
        {options.map(({ value, count }) => (
          <Chip
            key={value ?? 'any'}
            role="radio"
            label={labelOf(value)}
            count={count}
            selected={value === filters[facet]}
            onPress={() => choose(value)}
            className={classNames(
              'grow justify-between',
              value === undefined && anyAlone ? 'basis-full' : 'basis-2/5',
            )}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function FilterBar({ candidates }: { candidates: readonly Style[] }): ReactElement {
  const [openFacet, setOpenFacet] = useState<Facet>();
  return (
    <>
      <ChipRow>
        {FACETS.map((facet) => (
          <FacetChip key={facet} facet={facet} onOpen={setOpenFacet} />
        ))}
      </ChipRow>
      {openFacet && (
        <FacetSheet facet={openFacet} candidates={candidates} onClose={() => setOpenFacet(undefined)} />
      )}
    </>
  );
}
