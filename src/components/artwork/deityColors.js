const APP_MARK_COLOR = '#5E3A0C';

const DEITY_COLORS = {
  ganesh: '#8A2420',
  shiv: '#1D4468',
  hanuman: '#8C3410',
  ram: '#1D5634',
  krishna: '#0D5263',
  vishnu: '#25358A',
  durga: '#8A142E',
  lakshmi: '#84205A',
  saraswati: '#35528A',
  parvati: '#7C2446',
  kali: '#43152C',
  surya: '#96480A',
  shani: '#23254A',
  gayatri: '#8A3A30',
  ganga: '#14587E',
  tulsi: '#37561A',
  annapurna: '#74500E',
  dattatreya: '#663520',
  navagraha: '#3B2670',
  guru: '#5F2A66',
  universal: '#13544A',
};

/** Returns a deep '#RRGGBB' color; an unknown or missing `deityId` gives the color of the app mark. */
export function getDeityColor(deityId) {
  return DEITY_COLORS[deityId] ?? APP_MARK_COLOR;
}
