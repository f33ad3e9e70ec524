// What launch does not need. On the web this is one late file: were each screen a file of its own, the
// libraries that they share would move to a common one, which loads at launch.
export { default as AlarmCheck } from './alarm/AlarmCheckScreen';
export { default as Ctac } from './duty/CtacScreen';
export { default as Duty } from './duty/DutyScreen';
export { default as Holdover } from './duty/HoldoverScreen';
export { default as News } from './duty/NewsScreen';
export { default as FirstSumCheck } from './home/FirstSumCheck';
export { default as DutyDetail } from './schedule/DutyDetailScreen';
export { default as Schedule } from './schedule/ScheduleScreen';
export { default as About } from './settings/AboutScreen';
export { default as RosterLink } from './settings/RosterLinkScreen';
export { default as Settings } from './settings/SettingsScreen';
