export default {
  app: { name: 'Flight Crew Alarm' },
  screen: {
    Home: '홈',
    Schedule: '스케줄',
    Map: '지도',
    Duty: '근무',
    Settings: '설정',
    RosterLink: '로스터 연결',
    FlightDetail: '비행 상세',
    DutyDetail: '근무 상세',
    AlarmCheck: '알람 점검',
    Holdover: '홀드오버 타임',
    Ctac: '저온 고도 보정',
    News: '위험물 뉴스',
    About: '앱 정보'
  },
  action: { save: '저장', saved: '저장됨', cancel: '취소', remove: '삭제', retry: '다시 시도', back: '뒤로' },
  date: {
    short: '%{month}월 %{day}일 (%{weekday})',
    long: '%{year}년 %{month}월 %{day}일',
    months: '1 2 3 4 5 6 7 8 9 10 11 12',
    weekdays: '일 월 화 수 목 금 토',
    today: '오늘'
  },
  age: { now: '방금', minutes: '%{count}분 전', hours: '%{count}시간 전', days: '%{count}일 전' },
  time: {
    local: '%{iata} 현지',
    korean: '한국',
    zulu: 'Zulu (UTC)',
    phone: '현지',
    showUp: '쇼업',
    departure: '출발',
    arrival: '도착',
    start: '시작',
    end: '종료',
    unknown: '로스터에 시각이 없습니다'
  },
  field: {
    minutes: '0~%{max} 사이의 정수(분)를 입력하세요.',
    range: '%{min}~%{max} 사이의 숫자를 입력하세요.',
    time: '07:30처럼 24시간제로 입력하세요.',
    airport: 'ICN처럼 영문 세 글자로 입력하세요.'
  },
  crash: { title: '화면을 표시하지 못했습니다', text: '로스터와 알람에는 영향이 없습니다.' },

  link: {
    headline: '쇼업마다 알람 한 번',
    how: '크루 포털의 캘린더 구독 주소를 붙여 넣으세요.',
    field: '로스터 주소',
    reading: '로스터를 읽는 중…',
    private: '주소와 로스터는 이 기기에만 저장됩니다. 계정은 필요 없습니다.',
    crossOrigin: '브라우저에서는 교차 출처 요청을 허용하는 주소만 읽을 수 있습니다.',
    sample: '샘플 로스터 보기',
    skip: '나중에 하기'
  },
  fault: {
    badAddress: 'webcal://, https:// 또는 http://로 시작하는 주소를 입력하세요.',
    unreachable: '주소에 연결할 수 없습니다. 주소와 인터넷 연결을 확인하세요.',
    timeout: '주소에 연결할 수 없습니다. 15초 안에 응답이 끝나지 않았습니다.',
    denied: '주소에 연결할 수 없습니다. 서버가 접근을 거부했습니다(%{status}). 만료된 주소일 수 있습니다.',
    notFound: '주소에 연결할 수 없습니다. 이 주소에는 로스터가 없습니다(%{status}).',
    serverError: '주소에 연결할 수 없습니다. 서버 오류입니다(%{status}). 잠시 후 다시 시도하세요.',
    cutOff: '캘린더가 아닙니다. 내려받는 도중에 끊겼습니다. 다시 시도하세요.',
    notCalendar: '캘린더가 아닙니다. 로그인 페이지나 빈 응답이거나, 로스터의 일부만 받았습니다.',
    tooLarge: '로스터가 너무 큽니다(10MB 초과).',
    tooMany: '로스터가 너무 큽니다(일정 20,000개 초과).',
    emptyRoster: '일정이 하나도 없는 로스터를 받았습니다. 저장된 근무와 알람은 그대로 둡니다.',
    superseded: '이 주소를 읽는 동안 로스터가 변경되었습니다.',
    unexpected: '로스터를 읽지 못했습니다. 바뀐 것은 없습니다.'
  },
  roster: {
    none: '연결된 로스터가 없습니다',
    add: '로스터 추가',
    change: '주소 변경',
    remove: '로스터 삭제',
    removeQuestion: '로스터를 삭제할까요?',
    removeWhy: '주소와 근무, 알람이 이 기기에서 지워집니다.',
    sample: '샘플 로스터',
    removeSample: '샘플 삭제',
    plainHttp: '암호화되지 않음',
    plainHttpWhy: 'http 주소는 같은 네트워크의 다른 사람이 볼 수 있습니다. 가능하면 https 주소를 쓰세요.',
    noDuty: '예정된 근무가 없습니다',
    noDutyUnlinked: '로스터를 연결하면 다음 쇼업을 보여 주고 알람을 맞춥니다.',
    noDutyLinked: '로스터에 새 근무가 올라오면 여기에 표시됩니다.',
    missing: '로스터를 불러오지 못했습니다',
    missingWhy: '예정된 근무가 있을 수 있습니다. 동기화될 때까지 크루 포털에서 확인하세요.',
    trimmed: '로스터가 커서 전부 저장하지 못했습니다',
    trimmedWhy: '가까운 일정부터 저장했고 %{omitted}개는 제외했습니다.'
  },
  sync: {
    now: '지금 동기화',
    running: '동기화 중…',
    updated: '%{age} 업데이트',
    lastUpdated: '마지막 업데이트 %{time}',
    never: '아직 동기화하지 않음',
    offline: '오프라인입니다. 알람은 저장된 로스터대로 울립니다.',
    stale: '로스터를 받은 지 하루가 넘었습니다. 그사이 바뀌었을 수 있습니다.',
    noAddress: '이 기기에 로스터 주소가 없어 동기화할 수 없습니다.',
    acceptEmpty: '빈 로스터 적용'
  },
  changes: { title: '쇼업 변경', none: '쇼업 없음', seen: '확인' },
  unreadable: {
    title: '읽지 못한 일정이 있습니다',
    start: '시작 시각이 없거나 잘못되었습니다',
    repeat: '반복 규칙을 해석하지 못했습니다',
    more: '…그 밖에도 더 있습니다.',
    remedy: '알람이 없을 수 있으니 크루 포털에서 확인하세요.'
  },
  stored: {
    settings: '설정',
    link: '로스터 주소',
    roster: '로스터',
    choices: '알람 스위치',
    alarms: '시프트 알람',
    news: '뉴스'
  },
  storage: {
    unsaved: '저장하지 못했습니다: %{what}',
    unsavedWhy:
      '변경 사항은 앱을 닫을 때까지만 유지됩니다. 이전에 저장한 내용은 그대로입니다. 저장 공간을 확보하세요.',
    damaged: '저장된 데이터가 손상되었습니다: %{what}',
    damagedWhy: '데이터는 손대지 않고 그대로 두었습니다.',
    newer: '더 새 버전에서 저장한 데이터입니다: %{what}',
    newerWhy: '앱을 업데이트하면 열 수 있습니다.',
    unreadable: '저장된 데이터를 열지 못했습니다: %{what}',
    unreadableWhy: '앱을 열 때마다 다시 시도합니다.',
    meanwhile: '데이터가 열리거나 덮어쓰기 전까지, 이미 맞춘 알람은 유지되고 변경 사항은 저장되지 않습니다.',
    replace: '데이터 덮어쓰기'
  },

  home: { untilShowUp: '쇼업까지', dayUnit: '일', current: '현재 근무', later: '이후 근무' },
  firstSum: {
    title: '쇼업 시각이 맞나요?',
    why: '항공사마다 기준이 다릅니다. 다르면 고쳐 주세요.',
    confirm: '맞아요'
  },
  duty: { untitled: '제목 없는 일정' },
  badge: {
    flight: '비행',
    connection: '연결편',
    turnaround: '퀵턴',
    standby: '대기',
    ground: '지상 근무',
    off: '휴무',
    nightStop: '레이오버'
  },
  silence: {
    follows: '%{name}에 이어 운항, 지상 %{gap}',
    after: '%{name} 종료 %{gap} 뒤 시작',
    afterStart: '%{name} 시작 %{gap} 뒤 시작',
    during: '%{name} 도중에 시작',
    off: '휴무에는 알람이 없습니다',
    allDay: '알람 없음: 종일 일정에는 시작 시각이 없습니다',
    wholeDay: '기본 알람 없음: 하루 전체 일정',
    atHome: '기본 알람 없음: 자택 대기',
    title: '기본 알람 없음: 알람을 꺼 둔 제목'
  },
  warning: {
    overlap: '다른 비행과 시간이 겹칩니다',
    moved: '출발 변경: 직접 정한 쇼업을 확인하세요',
    chainOff: '알람 없음: 첫 편 알람이 꺼져 있습니다',
    longWait: '지상 시간이 깁니다: 알람을 켤 수 있습니다',
    garbled: '제목이 UTF-8 문자가 아닙니다'
  },
  detail: {
    alarm: '이 근무의 알람',
    inRoster: '로스터 원문',
    canArm: '알람을 켜면 이 근무의 쇼업이 따로 잡힙니다.',
    chainOff: '이어지는 근무 전체에 알람이 없습니다',
    everyTitle: '앞으로 올라올 일정을 포함해, 제목이 같은 일정의 알람을 모두 끌까요?',
    onlyThis: '이번만 끄기',
    allOfThem: '모두 끄기',
    assumedZone: '추정한 시간대: %{zone}',
    assumedZoneWhy: '로스터에 이 일정의 시간대가 없습니다. 시각을 확인하세요.',
    map: '지도에서 보기',
    gone: '로스터에 없는 근무입니다',
    goneWhy: '동기화하면서 이 근무와 알람이 삭제되었습니다.'
  },
  byHand: {
    title: '쇼업 시각이 다른가요?',
    why: '호텔 픽업 등에 쓰세요. 이 근무에만 적용되고 동기화해도 유지됩니다.',
    set: '직접 정하기',
    field: '쇼업 (%{zone} 기준)',
    outOfReach: '근무 시작 전 12시간 안의 시각을 고르세요.',
    clear: '계산된 시각 쓰기'
  },
  sum: {
    domestic: '%{departure} 출발 − 국내선 %{offset}분 = %{showUp} 쇼업',
    international: '%{departure} 출발 − 국제선 %{offset}분 = %{showUp} 쇼업',
    airport: '%{departure} 출발 − %{airport} %{offset}분 = %{showUp} 쇼업',
    start: '%{departure} 시작 = %{showUp} 쇼업',
    roster: '로스터의 %{showUp} 쇼업',
    hand: '직접 정한 %{showUp} 쇼업',
    alarm: '− %{lead}분 = %{alarm} 알람'
  },
  source: {
    domestic: '국내선 기준과 알람 시간은 설정의 기본값입니다.',
    international: '국제선 기준과 알람 시간은 설정의 기본값입니다.',
    airport: '%{airport}의 공항별 기준을 적용했습니다. 알람 시간은 설정의 기본값입니다.',
    start: '시작 시각은 로스터에서 가져왔습니다. 알람 시간은 설정의 기본값입니다.',
    roster: '로스터의 시각이 계산된 쇼업(%{formula})보다 이릅니다. 알람 시간은 설정의 기본값입니다.',
    hand: '계산된 쇼업은 %{formula}입니다. 알람 시간은 설정의 기본값입니다.',
    stated: '로스터에 적힌 시각은 %{time}입니다.'
  },

  alarm: {
    set: '알람 설정됨 · %{time}',
    snoozed: '%{time}에 다시 알림',
    setting: '알람 설정 중…',
    queued: '설정 예정 · %{time}',
    due: '지난 알람 · %{time}',
    dismissed: '알람 해제됨',
    late: '알람 시각이 지났습니다',
    sample: '샘플(울리지 않음) · %{time}',
    silent: '알람 없음',
    off: '알람 꺼짐',
    blocked: '알람이 울릴 수 없습니다',
    failed: '알람을 설정하지 못했습니다'
  },
  ring: {
    showUp: '쇼업 %{time}',
    late: '알람 시각이 이미 지났습니다. 쇼업 %{time}',
    takeoff: '이륙 %{time}',
    shiftAt: '시프트 알람 %{time}',
    testTitle: '테스트 알람',
    testText: '쇼업 알람은 이렇게 울립니다.',
    snooze: '5분 뒤 다시',
    dismiss: '알람 해제',
    alarmChannel: '쇼업·시프트 알람',
    changeChannel: '로스터 변경'
  },
  permission: {
    ask: '알람에는 알림 권한이 필요합니다',
    askWhy: '쇼업 전에 알림으로 깨워 드립니다. 권한이 없으면 아무것도 울리지 않습니다.',
    allow: '알림 허용',
    denied: '알림이 꺼져 있습니다',
    deniedWhy: '시스템 설정에서 알림을 허용해야 알람이 울립니다.',
    browser: '알림이 꺼져 있습니다',
    browserWhy: '주소창 옆 사이트 설정에서 알림을 허용해야 알람이 울립니다.',
    channel: '알람 채널이 차단되어 있습니다',
    channelWhy: '이 앱의 알림 설정에서 ‘쇼업·시프트 알람’을 켜세요.',
    sound: '알람 소리가 꺼져 있습니다',
    soundWhy: '알람이 소리 없이 옵니다. 이 앱의 알림 설정에서 소리를 켜세요.',
    open: '설정 열기'
  },
  check: {
    link: '알람이 울릴 수 있는지 확인',
    allowed: '알림이 허용되어 있습니다',
    allowedWhy: '소리가 켜져 있고 알람이 차단되지 않았습니다.',
    browserSound: '브라우저는 페이지를 한 번 누른 뒤에만 소리를 냅니다. 테스트 알람을 실행하세요.',
    set: '알람 %{count}개가 설정되어 있습니다',
    setWhy: '마지막 알람은 %{time}입니다. 앱을 열 때마다 가까운 60개를 설정합니다.',
    none: '설정된 알람이 없습니다',
    noneWhy: '알림 권한과, 알람이 켜진 예정 근무가 있어야 합니다.',
    failed: '알람 %{count}개를 설정하지 못했습니다',
    failedWhy: '기기가 요청을 받지 않았습니다. 계속되면 기기를 재시동하고 예비 알람을 맞추세요.',
    fresh: '로스터가 최신입니다',
    silent: '무음 모드에서는 소리가 안 날 수 있습니다',
    silentWhy:
      '이 앱은 무음 모드를 무시하고 울릴 수 없습니다. 자기 전에 소리 모드로 바꾸고 음량을 올린 뒤, 집중 모드나 방해 금지에서 이 앱을 허용하세요.',
    browser: '브라우저에서는 이 페이지가 열려 있을 때만 울립니다.',
    testWhy: '실제 알람과 같은 방식으로 울립니다. 시작한 뒤 잘 때처럼 화면을 잠그세요.',
    test: '10초 뒤 울리기'
  },

  setting: {
    showUpOffsetDomesticMin: '국내선 쇼업 (출발 몇 분 전)',
    showUpOffsetIntlMin: '국제선 쇼업 (출발 몇 분 전)',
    alarmLeadMin: '알람 (쇼업 몇 분 전)'
  },
  settings: {
    roster: '로스터',
    times: '쇼업과 알람',
    repeat: '해제할 때까지 반복',
    repeatWhy: '미루거나 해제하지 않으면 5분 간격으로 세 번 더 울립니다.',
    silentTitles: '알람을 꺼 둔 제목',
    restoreTitle: '누르면 다시 울립니다',
    theme: '테마'
  },
  theme: { system: '시스템', light: '라이트', dark: '다크' },
  offsets: {
    title: '공항별 쇼업 기준',
    why: '해당 공항에서 출발하는 비행에는 기본값 대신 이 기준을 씁니다.',
    row: '%{iata} · %{minutes}분',
    add: '공항 추가',
    airport: '출발 공항 (IATA 코드)',
    minutes: '쇼업 (출발 몇 분 전)',
    save: '기준 추가'
  },
  base: {
    title: '베이스',
    why: '베이스에 머무는 시간은 레이오버로 보지 않습니다.',
    seoul: '서울',
    automatic: '자동 (%{base})'
  },
  about: {
    link: '개인정보, 데이터 출처, 라이선스',
    version: '버전 %{version}',
    privacy: '개인정보',
    privacyText:
      '계정도, 분석 도구도, 자체 서버도 없습니다. 주소와 로스터, 설정은 이 기기에만 저장됩니다. 앱이 접속하는 곳은 로스터 주소, 위험물 뉴스를 열 때의 뉴스 출처, 지도를 열 때의 Mapbox뿐입니다.',
    sources: '데이터 출처',
    libraries: '오픈 소스 라이브러리'
  },
  credit: {
    airports: '공항',
    airportsText:
      'Mike Borsetti의 airportsdata와 mwgg/Airports(MIT). 시간대는 geo-tz와 Open Travel Data(CC BY 4.0)로 바로잡았습니다.',
    holdover: '홀드오버 타임',
    holdoverText:
      'FAA Holdover Time Guidelines, Winter 2026-2027 초판. 모델이 제3자 사본에서 옮겨 적었으며, FAA 원문이나 이후 개정판과는 대조하지 않았습니다.',
    cold: '저온 고도 보정',
    coldText: 'ICAO 공식. FAA AIM 표 7-3-1의 제3자 사본으로 검증했습니다.',
    news: '위험물 뉴스',
    newsText:
      '미국 연방 관보의 49 CFR part 175(항공 운송) 관련 문서입니다. 업계 기사가 아닌 규제 문서입니다.',
    map: '지도',
    mapText: '해안선은 Natural Earth(퍼블릭 도메인)와 world-atlas(ISC). 타일 © Mapbox, © OpenStreetMap.',
    font: '글꼴',
    fontText: '길형진의 Pretendard(SIL Open Font License 1.1).'
  },

  map: {
    noFlight: '예정된 비행이 없습니다',
    unknown: '지도에 없는 공항',
    unknownWhy: '이 비행의 공항 코드가 공항 목록에 없습니다.',
    noRoute: '로스터에 이 비행의 구간이 없습니다.',
    picture: '항로 지도: %{names}',
    bearing: '출발 진방위 %{degrees}°'
  },
  shift: {
    title: '시프트 알람',
    takeoffField: '이륙 시각 (UTC)',
    leadField: '알람 (이륙 몇 분 전)',
    preview: '이륙 %{takeoff}, 알람 %{alarm}',
    inPast: '알람 시각(%{alarm})이 이미 지났습니다. 분을 줄이거나 이륙 시각을 확인하세요.',
    start: '시프트 알람 시작',
    alarm: '알람',
    takeoff: '이륙'
  },
  shiftState: {
    scheduled: '예약됨',
    firing: '울리는 중',
    snoozed: '%{times}번 미룸',
    dismissed: '지난 시프트 알람은 해제되었습니다.'
  },
  tool: {
    title: '도구',
    Holdover: '방빙액 지속 시간',
    Ctac: 'CTAC 계산기',
    News: '항공 화물 위험물 공고',
    referenceOnly: '참고용 — 운항사가 승인한 표를 사용하세요'
  },
  holdover: {
    fluidType: '용액 타입',
    surface: '표면 재질',
    concentration: '농도 (용액/물)',
    speed: '항공기 속도',
    typeThree: 'Type III에는 공통 표가 없어 AeroClear MAX 기준입니다. 확실하지 않으면 저속을 고르세요.',
    temperature: '외기 온도 (°C)',
    precip: '강수 형태',
    intensity: '강도',
    minutes: '%{range}분',
    none: '이 조건에는 홀드오버 타임이 없습니다',
    needsTemperature: '온도를 입력하면 시간이 표시됩니다',
    ended: '시즌이 끝난 표입니다. 최신 표를 사용하세요.',
    limits: '용액의 최저 사용 온도(LOUT)를 지키세요. 플랩과 슬랫을 펴면 시간이 짧아집니다.'
  },
  winter: {
    aluminum: '알루미늄',
    composite: '복합재',
    low: '저속',
    middle: '중속',
    high: '고속',
    very_light: '매우 약함',
    light: '약함',
    moderate: '보통',
    heavy: '강함',
    freezing_fog: '어는 안개',
    snow_with_freezing_fog: '눈과 어는 안개',
    snow: '눈',
    freezing_drizzle: '어는 이슬비',
    freezing_rain: '어는 비',
    snow_with_rain: '눈과 비',
    rain_on_cold_soaked_wing: '냉각된 날개 위의 비',
    active_frost: '서리',
    ice_pellets: '얼음싸라기',
    hail: '우박'
  },
  ctac: {
    elevation: '공항 표고 (ft)',
    temperature: '공항 기온 (°C)',
    altitudes: '발간 고도 (ft, 띄어쓰기로 구분)',
    calculate: '계산',
    badList: '1500 3,000 4200처럼 정수로 입력하세요.',
    below: '%{feet} ft는 공항 표고보다 낮습니다. 해발 고도를 입력하세요.',
    above: '이 공식은 %{feet} ft까지만 쓸 수 있습니다.',
    result: '고도 (ft)',
    published: '발간 고도',
    correction: '보정값',
    corrected: '보정 고도',
    method: 'ICAO 공식, 10 ft 단위 올림. ISA 이상에서는 보정하지 않습니다.'
  },
  news: {
    loading: '뉴스를 불러오는 중',
    unreachable: '뉴스 출처에 연결할 수 없습니다',
    timeout: '뉴스 출처의 응답이 너무 늦습니다',
    badNews: '뉴스 출처의 응답을 읽지 못했습니다',
    noNews: '뉴스 출처에 항목이 없습니다',
    noneSaved: '저장된 뉴스가 아직 없습니다.'
  }
};
