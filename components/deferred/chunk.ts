// The components that the website downloads after its first screen. They form one chunk, because
// Metro moves any module that two chunks share into a file that loads before the first screen.
export { DateRangeForm } from '@/components/archive/date-range-form';
export { ComposeScreen } from '@/components/compose/compose-screen';
export { PreviewScreen } from '@/components/compose/preview-screen';
export { TextScreen } from '@/components/compose/text-screen';
export { PageEditorScreen } from '@/components/editor/page-editor-screen';
export { JobDetailScreen } from '@/components/job/job-detail-screen';
export { AdjustScreen } from '@/components/scanner/adjust-screen';
export { ScannerScreen } from '@/components/scanner/scanner-screen';
export { SettingsScreen } from '@/components/settings/settings-screen';
export { FadeInView, Pulse, ScalingPressable } from '@/components/ui/animated-views';
export { FaxViewerScreen } from '@/components/viewer/fax-viewer-screen';
