export { BriefingPreview } from './components/BriefingPreview';
export { NotificationsDeniedNotice } from './components/NotificationsDeniedNotice';
export { useBriefingOptIn } from './hooks/useBriefingOptIn';
export { useBriefingSchedule } from './hooks/useBriefingSchedule';
