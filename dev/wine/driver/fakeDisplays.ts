import { declareLibrary } from '../../../desktop/src/platform/windows/bindings/declareLibrary';

const declareFunction = declareLibrary('dxgi.dll');

type RectangleArguments = [x: number, y: number, width: number, height: number];
const RECTANGLE_TYPES = ['int', 'int', 'int', 'int'];

/** The functions of native/fake_display.c and native/fake_com.c that tests call. */
export const fakeDisplays = {
  addDisplay: declareFunction<
    [adapterIndex: number, ...bounds: RectangleArguments, rotationDegrees: number],
    void
  >('add_display', 'void', ['int', ...RECTANGLE_TYPES, 'int']),
  fillRect: declareFunction<
    [displayIndex: number, ...rectangle: RectangleArguments, color: number],
    void
  >('fill_rect', 'void', ['int', ...RECTANGLE_TYPES, 'int']),
  moveRect: declareFunction<
    [displayIndex: number, sourceX: number, sourceY: number, ...destination: RectangleArguments],
    void
  >('move_rect', 'void', ['int', 'int', 'int', ...RECTANGLE_TYPES]),
  moveCursor: declareFunction<[displayIndex: number], void>('move_cursor', 'void', ['int']),
  hasPendingFrame: declareFunction<[displayIndex: number], number>('has_pending_frame', 'int', [
    'int',
  ]),
  enterSecureDesktop: declareFunction<[], void>('enter_secure_desktop', 'void', []),
  leaveSecureDesktop: declareFunction<[], void>('leave_secure_desktop', 'void', []),
  getLiveObjectCount: declareFunction<[], number>('get_live_object_count', 'int', []),
};
