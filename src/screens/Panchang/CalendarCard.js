import { RowGroup } from '../../components/Card';
import { ValueRow } from '../../components/ValueRow';
import { useAlmanacText } from '../../hooks/useAlmanacText';

/** The day's place in the Hindu calendar, and the signs of the Moon and the Sun. */
export function CalendarCard({ panchang, onExplain }) {
  const { t, formatDate, formatUntil, getElementName, getMonthName, getPakshaName } = useAlmanacText();
  const { date, lunarMonth } = panchang;

  const describeSigns = ([first, second]) => ({
    value: getElementName('sign', first.number),
    note:
      second &&
      `${formatUntil(first.end, date)}, ${t('panchang.then', { name: getElementName('sign', second.number) })}`,
  });

  const valuesByTerm = {
    weekday: { value: formatDate(date, 'fullWeekday') },
    paksha: { value: getPakshaName(panchang.tithis[0].number) },
    purnimanta: { value: getMonthName(lunarMonth, 'purnimanta') },
    amanta: { value: getMonthName(lunarMonth, 'amanta') },
    vikramSamvat: { value: panchang.vikramSamvat },
    shakaSamvat: { value: panchang.shakaSamvat },
    moonSign: describeSigns(panchang.moonSigns),
    sunSign: describeSigns(panchang.sunSigns),
    moonPhase: {
      value: t('panchang.illuminated', { percent: Math.round(panchang.moonPhase.illuminatedFraction * 100) }),
    },
  };

  return (
    <RowGroup>
      {Object.entries(valuesByTerm).map(([term, values]) => (
        <ValueRow key={term} label={t(`panchang.terms.${term}.name`)} {...values} onPress={() => onExplain(term)} />
      ))}
    </RowGroup>
  );
}
