import { event } from '../support/calendars';
import { dutiesOf } from '../support/plans';

function read(title, location) {
  const [duty] = dutiesOf(event(title, '03-01 09:00', '03-01 12:00', `LOCATION:${location}`));
  return duty ? [duty.type, duty.flightNo, duty.route?.join('-')].filter(Boolean).join(' ') : 'no duty';
}

// [title, what it is, LOCATION]
const TITLES = [
  ['ＫＥ７０１　ＩＣＮ－ＮＲＴ', 'flight KE701 ICN-NRT'],
  ['KE701 ICN ✈️ NRT', 'flight KE701 ICN-NRT'],
  ['KE701 🇰🇷ICN -> 🇯🇵NRT', 'flight KE701 ICN-NRT'],
  ['KE701편 ICN~NRT', 'flight KE701 ICN-NRT'],
  ['KE701/ICN/NRT', 'flight KE701 ICN-NRT'],
  ['KE701 ICN 08:00 - NRT 10:25', 'flight KE701 ICN-NRT'],
  ['KE701 ICN 0800L-1025L NRT', 'flight KE701 ICN-NRT'],
  ['KE701 ICN(0800) NRT(1025)', 'flight KE701 ICN-NRT'],
  ['KE701 인천(ICN) → 나리타(NRT)', 'flight KE701 ICN-NRT'],
  ['KE701 ICN NRT ICN', 'flight KE701 ICN-NRT-ICN'],
  ['KE701 ICN NRT CPT', 'flight KE701 ICN-NRT'],
  ['CPT/PIC KE701 ICN-NRT', 'flight KE701 ICN-NRT'],
  ['KE123 ICN-OFF', 'flight KE123 ICN-OFF'],
  ['AA12 DAY-SBY', 'flight AA12 DAY-SBY'],
  ['SA1 JNB-CPT', 'flight SA1 JNB-CPT'],
  ['KAL017 ICN-LAX', 'flight KAL017 ICN-LAX'],
  ['KAL017 ICN LAX', 'flight KAL017 ICN-LAX'],
  ['2 DAY OFF', 'off'],
  ['FLT 131 ICN-NRT', 'flight 131 ICN-NRT'],
  ['131', 'flight 131 ICN-NRT', 'ICN-NRT'],
  ['ICN-NRT', 'flight ICN-NRT', 'Terminal 2'],
  ['ICN-NRT 0800-1025', 'flight ICN-NRT'],
  ['B737-800 HL8321 GMP-CJU', 'flight GMP-CJU'],
  ['B77W KE017 ICN-LAX', 'flight KE017 ICN-LAX'],
  ['B7 170 TPE-ICN', 'flight B7170 TPE-ICN'],
  ['KE701 ICN-NRT TRAINING', 'flight KE701 ICN-NRT'],
  ['Deadhead KE701', 'flight KE701'],
  ['AP_STBY', 'standby'],
  ['Stand-by', 'standby'],
  ['SB3', 'standby'],
  ['SA1 SBY ICN', 'standby'],
  ['SBY-ICN 0600-1400', 'standby'],
  ['STBY', 'standby', 'ICN/GMP'],
  ['DO1 DAY OFF', 'off'],
  ['Rest day', 'off'],
  ['🏖️ VAC', 'off'],
  ['휴 무', 'off'],
  ['지연 차량', 'ground'],
  ['Kick-off meeting', 'ground'],
  ['TAKE OFF BRIEFING', 'ground'],
  ['OFF SITE TRAINING', 'ground'],
  ['DOCTOR', 'ground'],
  ['B737 OPC', 'ground'],
  ['CRM', 'ground', 'Room B201'],
  ['HL8321', 'ground'],
  ['CHECK-IN 0730', 'ground'],
  ['Hotel pick-up', 'ground'],
  ['Sign off', 'no duty'],
  ['LAX 레이오버', 'no duty'],
  ['Canceled: KE701 ICN-NRT', 'no duty'],
  ['취소됨： KE701 ICN-NRT', 'no duty']
];

test.each(TITLES.map(([title, meaning, location = '']) => [title, meaning, location]))(
  '%s is %s',
  (title, meaning, location) => {
    expect(read(title, location)).toBe(meaning);
    expect(read(` ${title.toLowerCase().replaceAll(' ', '  ')} `, location)).toBe(meaning);
  }
);
