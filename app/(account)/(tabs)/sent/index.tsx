export { SelectedFaxPane as default } from '@/components/archive/selected-fax-pane';
