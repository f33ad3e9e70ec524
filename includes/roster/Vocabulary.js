// The words of a roster. To teach the app a new code, add it to a list here.
//
// words:  found anywhere in a title. Latin codes match whole runs of letters; Korean words match anywhere.
// starts: found only at the start of a title.
// A space stands for any spacing or punctuation, or none. A slash needs some. # is one or two digits.
export const VOCABULARY = {
  standby: {
    words: ['STBY', 'SBY', 'STAND BY', 'RESERVE', 'RSV', 'ASB', 'HSB', 'GHSB', '대기'],
    starts: ['SA #', 'SB #', 'SC #', 'SD #']
  },
  atHome: { words: ['HM', 'HSB', 'HOME', '자택'] },
  off: {
    words: ['OFF', 'DAY OFF', 'FREE DAY', 'REST DAY', 'LEAVE', 'VACATION', '휴무', '휴가', '연차'],
    starts: ['DO', 'ATDO', 'ADO', 'PDO', 'RDO', 'LDO', 'VAC']
  },
  notOff: { words: ['SIGN OFF', 'TAKE OFF', 'DROP OFF', 'KICK OFF'] },
  training: { words: ['SIM', 'CBT', 'CRM', 'OPC', 'LPC', 'LOFT', 'TRAINING', '교육', '훈련'] },
  report: { words: ['REPORT', 'C/I', 'CHECK IN', 'SHOW UP', 'PICK UP', 'P/U', '쇼업', '픽업'] },
  notDuty: {
    words: [
      'DEBRIEF',
      'C/O',
      'SIGN OFF',
      'LAY OVER',
      'LAYOV',
      'LO',
      'HOTEL',
      'HTL',
      'REST',
      '호텔',
      '레이오버'
    ]
  }
};
