export { SourcePickSheet as default } from '@/components/sources/SourcePickSheet';
