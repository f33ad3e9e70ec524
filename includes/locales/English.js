export default {
  app: { name: 'Flight Crew Alarm' },
  screen: {
    Home: 'Home',
    Schedule: 'Schedule',
    Map: 'Map',
    Duty: 'Duty',
    Settings: 'Settings',
    RosterLink: 'Link your roster',
    FlightDetail: 'Flight detail',
    DutyDetail: 'Duty detail',
    AlarmCheck: 'Alarm check',
    Holdover: 'Holdover time',
    Ctac: 'CTAC',
    News: 'DG News',
    About: 'About'
  },
  action: {
    save: 'Save',
    saved: 'Saved',
    cancel: 'Cancel',
    remove: 'Remove',
    retry: 'Try again',
    back: 'Back'
  },
  date: {
    short: '%{weekday} %{day} %{month}',
    long: '%{day} %{month} %{year}',
    months: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
    weekdays: 'Sun Mon Tue Wed Thu Fri Sat',
    today: 'Today'
  },
  age: { now: 'just now', minutes: '%{count} min ago', hours: '%{count} h ago', days: '%{count} days ago' },
  time: {
    local: '%{iata} local',
    korean: 'Korea',
    zulu: 'Zulu (UTC)',
    phone: 'Local',
    showUp: 'Show-up',
    departure: 'Departure',
    arrival: 'Arrival',
    start: 'Start',
    end: 'End',
    unknown: 'Not given in the roster'
  },
  field: {
    minutes: 'Enter whole minutes from 0 to %{max}.',
    range: 'Enter a number from %{min} to %{max}.',
    time: 'Enter a 24-hour time such as 07:30.',
    airport: 'Enter a three-letter code such as ICN.'
  },
  crash: { title: 'This screen could not be shown', text: 'Your roster and alarms are not affected.' },

  link: {
    headline: 'One alarm before every show-up',
    how: 'Paste the calendar subscription address from your crew portal.',
    field: 'Roster address',
    reading: 'Reading the roster…',
    private: 'The address and your roster stay on this device. There is no account.',
    crossOrigin: 'A browser can read only feeds that allow cross-origin requests.',
    sample: 'Try a sample roster',
    skip: 'Skip for now'
  },
  fault: {
    badAddress: 'Enter an address that starts with webcal://, https:// or http://.',
    unreachable: 'Address unreachable. Check the address and your connection.',
    timeout: 'Address unreachable: no full answer within 15 seconds.',
    denied: 'Address unreachable: the server refused access (%{status}). The address may have expired.',
    notFound: 'Address unreachable: the server has no roster there (%{status}).',
    serverError: 'Address unreachable: the server reported an error (%{status}). Try again later.',
    cutOff: 'Not a calendar: the download was cut off. Try again.',
    notCalendar: 'Not a calendar. The address gave a sign-in page, nothing, or only part of a roster.',
    tooLarge: 'The roster is too large: over 10 MB.',
    tooMany: 'The roster is too large: over 20,000 entries.',
    emptyRoster: 'The roster came back with no entries. Your saved duties and alarms are kept.',
    superseded: 'The roster was changed while this address was being read.',
    unexpected: 'The roster could not be read. Nothing was changed.'
  },
  roster: {
    none: 'No roster is linked',
    add: 'Add a roster',
    change: 'Change address',
    remove: 'Remove roster',
    removeQuestion: 'Remove the roster?',
    removeWhy: 'Its address, duties and alarms are deleted from this device.',
    sample: 'Sample roster',
    removeSample: 'Remove sample',
    plainHttp: 'Not encrypted',
    plainHttpWhy: 'Others on the same network can read an http address. Use https if your airline has it.',
    noDuty: 'No upcoming duty',
    noDutyUnlinked: 'Link your roster to see your next show-up and get its alarm.',
    noDutyLinked: 'New duties appear here when your roster lists them.',
    missing: 'The roster is not loaded',
    missingWhy: 'You may still have duties. Until it syncs, check your crew portal.',
    trimmed: 'The roster is too large to keep whole',
    trimmedWhy: 'The nearest entries are kept. Left out: %{omitted}.'
  },
  sync: {
    now: 'Sync now',
    running: 'Syncing…',
    updated: 'Updated %{age}',
    lastUpdated: 'Last updated %{time}',
    never: 'Not synced yet',
    offline: 'You are offline. Alarms follow the saved roster.',
    stale: 'The roster is over a day old and may have changed.',
    noAddress: 'The roster address is not on this device, so the roster cannot sync.',
    acceptEmpty: 'Accept empty roster'
  },
  changes: { title: 'Show-up changed', none: 'no show-up', seen: 'Got it' },
  unreadable: {
    title: 'Some roster entries could not be read',
    start: 'its start is missing or impossible',
    repeat: 'its repeat rule could not be followed',
    more: '…and more.',
    remedy: 'They may have no alarm. Check them in your crew portal.'
  },
  stored: {
    settings: 'settings',
    link: 'roster address',
    roster: 'roster',
    choices: 'alarm switches',
    alarms: 'shift alarm',
    news: 'news'
  },
  storage: {
    unsaved: 'Could not save: %{what}',
    unsavedWhy: 'The change holds until the app closes. What was saved before is whole. Free some space.',
    damaged: 'Saved data is damaged: %{what}',
    damagedWhy: 'It has been left as it is.',
    newer: 'Saved by a newer version: %{what}',
    newerWhy: 'Update the app to open it.',
    unreadable: 'Could not open saved data: %{what}',
    unreadableWhy: 'The app tries again each time you open it.',
    meanwhile:
      'Until it opens or you replace it, alarms already set stay set and changes to it are not saved.',
    replace: 'Replace saved data'
  },

  home: { untilShowUp: 'Show-up in', dayUnit: 'd', current: 'Current duty', later: 'After that' },
  firstSum: {
    title: 'Is this your show-up?',
    why: 'Airlines differ. Correct the minutes if yours do.',
    confirm: 'Looks right'
  },
  duty: { untitled: 'Untitled entry' },
  badge: {
    flight: 'Flight',
    connection: 'Connection',
    turnaround: 'Turnaround',
    standby: 'Standby',
    ground: 'Ground',
    off: 'Off',
    nightStop: 'Night Stop'
  },
  silence: {
    follows: 'Follows %{name}, %{gap} on the ground',
    after: 'Starts %{gap} after %{name}',
    afterStart: 'Starts %{gap} after the start of %{name}',
    during: 'Starts during %{name}',
    off: 'A day off has no alarm',
    allDay: 'No alarm: an all-day entry has no start time',
    wholeDay: 'Silent by default: it covers the whole day',
    atHome: 'Silent by default: standby at home',
    title: 'Silent by default: you switched this title off'
  },
  warning: {
    overlap: 'Overlaps another flight',
    moved: 'Departure moved: check the show-up you set',
    chainOff: 'No alarm: the first leg is switched off',
    longWait: 'Long wait: you can switch its alarm on',
    garbled: 'Title is not UTF-8 text'
  },
  detail: {
    alarm: 'Alarm for this duty',
    inRoster: 'In the roster',
    canArm: 'Switch the alarm on to give it a show-up of its own.',
    chainOff: 'The whole chain now has no alarm',
    everyTitle: 'Switch the alarm off for every entry with this title, future ones too?',
    onlyThis: 'Only this one',
    allOfThem: 'Every entry',
    assumedZone: 'Time zone assumed: %{zone}',
    assumedZoneWhy: 'The roster names no usable zone for this entry. Check the times.',
    map: 'Show on map',
    gone: 'No longer in the roster',
    goneWhy: 'A sync has removed this duty, and its alarm with it.'
  },
  byHand: {
    title: 'A different show-up?',
    why: 'For a hotel pick-up, say. It applies to this duty only and is kept through syncs.',
    set: 'Set by hand',
    field: 'Show-up (%{zone} time)',
    outOfReach: 'Choose a time in the 12 hours before the duty starts.',
    clear: 'Use calculated time'
  },
  sum: {
    domestic: '%{departure} departure − %{offset} min domestic = %{showUp} show-up',
    international: '%{departure} departure − %{offset} min international = %{showUp} show-up',
    airport: '%{departure} departure − %{offset} min at %{airport} = %{showUp} show-up',
    start: '%{departure} start = %{showUp} show-up',
    roster: '%{showUp} show-up from the roster',
    hand: '%{showUp} show-up set by hand',
    alarm: '− %{lead} min = %{alarm} alarm'
  },
  source: {
    domestic: 'The domestic offset and the lead are your defaults in Settings.',
    international: 'The international offset and the lead are your defaults in Settings.',
    airport: 'The offset is your airport offset for %{airport}. The lead is your default.',
    start: 'The start is from the roster. The lead is your default.',
    roster: 'The roster’s report time is earlier than the calculated %{formula}. The lead is your default.',
    hand: 'The calculated show-up is %{formula}. The lead is your default.',
    stated: 'The roster states %{time}.'
  },

  alarm: {
    set: 'Alarm set · %{time}',
    snoozed: 'Snoozed until %{time}',
    setting: 'Setting alarm…',
    queued: 'Not set yet · %{time}',
    due: 'Alarm was at %{time}',
    dismissed: 'Alarm dismissed',
    late: 'Alarm time has passed',
    sample: 'Sample: would ring %{time}',
    silent: 'No alarm',
    off: 'Alarm off',
    blocked: 'Alarm cannot ring',
    failed: 'Alarm could not be set'
  },
  ring: {
    showUp: 'Show-up %{time}',
    late: 'Its alarm time has already passed. Show-up %{time}',
    takeoff: 'Takeoff %{time}',
    shiftAt: 'Shift alarm %{time}',
    testTitle: 'Test alarm',
    testText: 'This is how a show-up alarm rings.',
    snooze: 'Snooze 5 min',
    dismiss: 'Dismiss',
    alarmChannel: 'Show-up and shift alarms',
    changeChannel: 'Roster changes'
  },
  permission: {
    ask: 'Alarms need notifications',
    askWhy: 'The app wakes you with a notification before each show-up. Without permission nothing rings.',
    allow: 'Allow notifications',
    denied: 'Notifications are off',
    deniedWhy: 'No alarm can ring until you allow them in system settings.',
    browser: 'Notifications are off',
    browserWhy: 'No alarm can ring until you allow them in this site’s settings, beside the address bar.',
    channel: 'The alarm channel is blocked',
    channelWhy: 'Switch on “Show-up and shift alarms” in this app’s notification settings.',
    sound: 'Alarm sound is off',
    soundWhy: 'Alarms would arrive silently. Switch sound on in this app’s notification settings.',
    open: 'Open settings'
  },
  check: {
    link: 'See whether your alarms will ring',
    allowed: 'Notifications are allowed',
    allowedWhy: 'Their sound is on, and alarms are not blocked.',
    browserSound: 'A browser plays sound only after you have touched the page. Run the test alarm.',
    set: { one: '1 alarm is set', other: '%{count} alarms are set' },
    setWhy: 'The last is on %{time}. The nearest 60 are set each time you open the app.',
    none: 'No alarm is set',
    noneWhy: 'An alarm needs permission and an upcoming duty with its switch on.',
    failed: { one: '1 alarm could not be set', other: '%{count} alarms could not be set' },
    failedWhy: 'The device did not accept the request. If this stays, restart it and set a backup alarm.',
    fresh: 'The roster is up to date',
    silent: 'Silent mode can mute alarms',
    silentWhy:
      'The app cannot ring through it. Before you sleep, turn the ringer on and the volume up, and let this app through Focus or Do Not Disturb.',
    browser: 'In a browser, alarms ring only while this page is open.',
    testWhy: 'It takes the same path as a real alarm. Start it, then lock the phone as you would at night.',
    test: 'Ring in 10 seconds'
  },

  setting: {
    showUpOffsetDomesticMin: 'Domestic offset (min before departure)',
    showUpOffsetIntlMin: 'International offset (min before departure)',
    alarmLeadMin: 'Alarm lead (min before show-up)'
  },
  settings: {
    roster: 'Roster',
    times: 'Show-up and alarm',
    repeat: 'Repeat until dismissed',
    repeatWhy: 'Rings three more times, 5 minutes apart, unless you snooze or dismiss it.',
    silentTitles: 'Titles with no alarm',
    restoreTitle: 'Tap to let it ring again',
    theme: 'Theme'
  },
  theme: { system: 'System', light: 'Light', dark: 'Dark' },
  offsets: {
    title: 'Airport offsets',
    why: 'An airport’s own offset replaces both defaults for flights that leave from it.',
    row: '%{iata} · %{minutes} min',
    add: 'Add an airport',
    airport: 'Departure airport (IATA code)',
    minutes: 'Offset there (min before departure)',
    save: 'Add offset'
  },
  base: {
    title: 'Home base',
    why: 'Time spent at your base is not a night stop.',
    seoul: 'Seoul',
    automatic: 'Automatic (%{base})'
  },
  about: {
    link: 'Privacy, data sources and licences',
    version: 'Version %{version}',
    privacy: 'Privacy',
    privacyText:
      'There are no accounts, analytics or servers of ours. Your address, roster and settings stay on this device. The app contacts only your roster address, the news source when you open DG News, and Mapbox for tiles when you open Map.',
    sources: 'Data sources',
    libraries: 'Open source libraries'
  },
  credit: {
    airports: 'Airports',
    airportsText:
      'airportsdata by Mike Borsetti, with data from mwgg/Airports (MIT). Zones corrected against geo-tz and Open Travel Data (CC BY 4.0).',
    holdover: 'Holdover times',
    holdoverText:
      'FAA Holdover Time Guidelines, Winter 2026-2027, original issue. Transcribed by a model from third-party copies, and not checked against the FAA’s own document or later revisions.',
    cold: 'Cold temperature correction',
    coldText: 'The ICAO formula, tested against a third-party copy of FAA AIM table 7-3-1.',
    news: 'Dangerous goods news',
    newsText:
      'US Federal Register notices on 49 CFR part 175, carriage by aircraft. These are regulatory documents, not trade press.',
    map: 'Map',
    mapText:
      'Coastline from Natural Earth (public domain), through world-atlas (ISC). Tiles © Mapbox, © OpenStreetMap.',
    font: 'Typeface',
    fontText: 'Pretendard by Kil Hyung-jin (SIL Open Font License 1.1).'
  },

  map: {
    noFlight: 'No upcoming flight',
    unknown: 'Airport not on map',
    unknownWhy: 'A code of this flight is not in the airport table.',
    noRoute: 'The roster gives no route for this flight.',
    picture: 'Route map: %{names}',
    bearing: 'Initial true bearing %{degrees}°'
  },
  shift: {
    title: 'Shift alarm',
    takeoffField: 'Takeoff time (UTC)',
    leadField: 'Alert lead (min before takeoff)',
    preview: 'Takeoff %{takeoff}, alarm %{alarm}',
    inPast: 'The alarm time, %{alarm}, has already passed. Shorten the lead or check the takeoff time.',
    start: 'Start shift alarm',
    alarm: 'Alarm',
    takeoff: 'Takeoff'
  },
  shiftState: {
    scheduled: 'Scheduled',
    firing: 'Ringing',
    snoozed: 'Snoozed ×%{times}',
    dismissed: 'The last shift alarm was dismissed.'
  },
  tool: {
    title: 'Tools',
    Holdover: 'How long anti-icing fluid protects',
    Ctac: 'Cold temperature altitude correction',
    News: 'Air cargo dangerous goods notices',
    referenceOnly: 'Reference only — use operator-approved tables'
  },
  holdover: {
    fluidType: 'Fluid type',
    surface: 'Surface',
    concentration: 'Concentration (fluid/water)',
    speed: 'Aircraft speed',
    typeThree: 'There is no generic Type III: these times are for AeroClear MAX. When unsure, use low speed.',
    temperature: 'Outside air temperature (°C)',
    precip: 'Precipitation',
    intensity: 'Intensity',
    minutes: '%{range} min',
    none: 'No holdover time for these conditions',
    needsTemperature: 'Enter the temperature to see the time',
    ended: 'This table’s season has ended. Use the current one.',
    limits:
      'Observe the fluid’s lowest operational use temperature. Times are shorter with flaps and slats extended.'
  },
  winter: {
    aluminum: 'Aluminum',
    composite: 'Composite',
    low: 'Low',
    middle: 'Middle',
    high: 'High',
    very_light: 'Very light',
    light: 'Light',
    moderate: 'Moderate',
    heavy: 'Heavy',
    freezing_fog: 'Freezing fog',
    snow_with_freezing_fog: 'Snow with freezing fog',
    snow: 'Snow',
    freezing_drizzle: 'Freezing drizzle',
    freezing_rain: 'Freezing rain',
    snow_with_rain: 'Snow with rain',
    rain_on_cold_soaked_wing: 'Rain on cold-soaked wing',
    active_frost: 'Active frost',
    ice_pellets: 'Ice pellets',
    hail: 'Hail'
  },
  ctac: {
    elevation: 'Aerodrome elevation (ft)',
    temperature: 'Aerodrome temperature (°C)',
    altitudes: 'Published altitudes (ft, separated by spaces)',
    calculate: 'Calculate',
    badList: 'Enter whole feet, such as 1500 3,000 4200.',
    below: '%{feet} ft is below the aerodrome. Enter altitudes above sea level.',
    above: 'The formula holds only up to %{feet} ft.',
    result: 'Altitudes in feet',
    published: 'Published',
    correction: 'Correction',
    corrected: 'Corrected',
    method: 'ICAO formula, rounded up to the next 10 ft. No correction at or above ISA.'
  },
  news: {
    loading: 'Loading news',
    unreachable: 'The news source cannot be reached',
    timeout: 'The news source took too long',
    badNews: 'The news source’s reply could not be read',
    noNews: 'The news source listed nothing',
    noneSaved: 'No headlines are saved yet.'
  }
};
