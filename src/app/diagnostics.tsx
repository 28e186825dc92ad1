export { DiagnosticsScreen as default } from '../companion/features/about/diagnostics-screen';
