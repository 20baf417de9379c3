export { CanvasScreen as default } from '@/components/canvas/CanvasScreen';
