export { usePhotoServerStatusLabel } from './hooks/usePhotoServerConnection';
export { ExportScreen } from './screens/ExportScreen';
export { PhotoServerScreen } from './screens/PhotoServerScreen';
