export { MeasureScreen as default } from '@/components/heart-rate/measure-screen'
