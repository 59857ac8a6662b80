import { ELEMENTS, SKY_EVENTS, WINDOW_TONES } from '../../services/panchang';

/** Returns the day as plain text for a message. `almanacText` is the result of `useAlmanacText`. */
export function formatShareText(almanacText, { panchang, cityName, festivalNames }) {
  const { t, formatDate, formatTime, formatUntil, formatRange, getElementName, getLunarDateName } = almanacText;
  const { date } = panchang;
  const formatLine = (term, value) => `${t(`panchang.terms.${term}.name`)}: ${value}`;
  const listPresent = (fields) => fields.filter((field) => panchang[field] !== null);
  const formatElement = ([element, { field }]) =>
    formatLine(
      element,
      panchang[field]
        .map(({ number, end }) => `${getElementName(element, number)} ${formatUntil(end, date)}`)
        .join('; '),
    );
  const paragraphs = [
    [
      `${formatDate(date, 'full')} · ${cityName}`,
      getLunarDateName(panchang.lunarMonth, panchang.tithis[0].number),
      t('panchang.vikramSamvat', { year: panchang.vikramSamvat }),
      ...festivalNames,
    ],
    Object.entries(ELEMENTS).map(formatElement),
    listPresent(SKY_EVENTS).map((field) => formatLine(field, formatTime(panchang[field], date))),
    listPresent(Object.keys(WINDOW_TONES)).map((field) => formatLine(field, formatRange(panchang[field]))),
    [`${t('panchang.timesInIst')} · ${t('common.appName')}`],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
