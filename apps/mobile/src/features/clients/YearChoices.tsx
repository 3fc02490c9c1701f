import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createRange } from '../../components/createRange';
import { ChoiceGrid } from '../../components/form/ChoiceGrid';
import { PillButton } from '../../components/PillButton';

const DEFAULT_AGE = 30;
const MAX_AGE = 110;

const getDecade = (year: number): number => year - (year % 10);

type Props = {
  value: number | null;
  thisYear: number;
  onSelect: (year: number | null) => void;
};

/** Selects a decade and then a year, so that any year takes two taps. */
export function YearChoices({ value, thisYear, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const [decade, setDecade] = useState(
    getDecade(value ?? thisYear - DEFAULT_AGE),
  );

  return (
    <>
      <ChoiceGrid
        label={t('birthday.decade')}
        options={createRange(getDecade(thisYear - MAX_AGE), thisYear, 10)}
        getLabel={(year) => t('birthday.decadeOf', { year })}
        columns={4}
        value={decade}
        onSelect={setDecade}
      />
      <ChoiceGrid
        label={t('birthday.year')}
        options={createRange(decade, Math.min(decade + 9, thisYear))}
        getLabel={String}
        columns={5}
        value={value}
        onSelect={onSelect}
      />
      <PillButton
        variant="link"
        label={t('birthday.noYear')}
        disabled={value === null}
        onPress={() => onSelect(null)}
      />
    </>
  );
}
