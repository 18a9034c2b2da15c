import koffi from 'koffi';
import { createLazyValue, loadLibrary, type NativeFunction, type Pointer } from '../native-library';

// A request function returns a cookie: a struct of one `unsigned int`, which 64-bit ABIs return like the integer.

export const loadLibc = createLazyValue(() => {
  const bind = loadLibrary('libc.so.6', 'libc6');
  return {
    free: bind('void free(void *pointer)'),
    memcpy: bind('void memcpy(void *destination, const void *source, size_t size)'),
    poll: bind<number>('int poll(void *descriptors, unsigned long count, int timeout)'),
  };
});

export const loadXcb = createLazyValue(() => {
  const bind = loadLibrary('libxcb.so.1', 'libxcb1');
  const bindRequest = (name: string, parameters: string): NativeFunction<number> =>
    bind<number>(`uint xcb_${name}(void *c, ${parameters})`);
  const screenIterator = koffi.struct({ data: 'void *', rem: 'int', index: 'int' });
  const protocolRequest = koffi.struct({ count: 'size_t', ext: 'void *', opcode: 'uint8', isvoid: 'uint8' });
  return {
    connect: bind<Pointer>('void *xcb_connect(const char *display, int *screen)'),
    disconnect: bind('void xcb_disconnect(void *c)'),
    getConnectionError: bind<number>('int xcb_connection_has_error(void *c)'),
    getFileDescriptor: bind<number>('int xcb_get_file_descriptor(void *c)'),
    getSetup: bind<Pointer>('void *xcb_get_setup(void *c)'),
    getScreenIterator: bind<{ data: Pointer }>(['xcb_setup_roots_iterator', screenIterator, ['void *']]),
    advanceScreenIterator: bind(['xcb_screen_next', 'void', [koffi.inout(koffi.pointer(screenIterator))]]),
    generateId: bind<number>('uint32 xcb_generate_id(void *c)'),
    flush: bind<number>('int xcb_flush(void *c)'),
    pollForEvent: bind<Pointer | null>('void *xcb_poll_for_event(void *c)'),
    pollForQueuedEvent: bind<Pointer | null>('void *xcb_poll_for_queued_event(void *c)'),
    waitForReply: bind<Pointer | null>('void *xcb_wait_for_reply(void *c, uint request, void *error)'),
    sendRequest: bind<number>([
      'xcb_send_request',
      'uint',
      ['void *', 'int', 'void *', koffi.pointer(protocolRequest)],
    ]),

    queryExtension: bindRequest('query_extension', 'uint16 name_len, const char *name'),
    internAtom: bindRequest('intern_atom', 'uint8 only_if_exists, uint16 name_len, const char *name'),
    getAtomName: bindRequest('get_atom_name', 'uint32 atom'),
    sendEvent: bindRequest('send_event', 'uint8 propagate, uint32 destination, uint32 event_mask, void *event'),

    createWindow: bindRequest(
      'create_window',
      'uint8 depth, uint32 wid, uint32 parent, int16 x, int16 y, uint16 width, uint16 height, uint16 border_width, ' +
        'uint16 window_class, uint32 visual, uint32 value_mask, void *values',
    ),
    destroyWindow: bindRequest('destroy_window', 'uint32 window'),
    mapWindow: bindRequest('map_window', 'uint32 window'),
    configureWindow: bindRequest('configure_window', 'uint32 window, uint16 value_mask, void *values'),
    changeWindowAttributes: bindRequest('change_window_attributes', 'uint32 window, uint32 value_mask, void *values'),
    getWindowAttributes: bindRequest('get_window_attributes', 'uint32 window'),
    getGeometry: bindRequest('get_geometry', 'uint32 drawable'),

    getProperty: bindRequest(
      'get_property',
      'uint8 delete, uint32 window, uint32 property, uint32 type, uint32 long_offset, uint32 long_length',
    ),
    changeProperty: bindRequest(
      'change_property',
      'uint8 mode, uint32 window, uint32 property, uint32 type, uint8 format, uint32 data_len, void *data',
    ),
    setSelectionOwner: bindRequest('set_selection_owner', 'uint32 owner, uint32 selection, uint32 time'),
    getSelectionOwner: bindRequest('get_selection_owner', 'uint32 selection'),
    convertSelection: bindRequest(
      'convert_selection',
      'uint32 requestor, uint32 selection, uint32 target, uint32 property, uint32 time',
    ),

    queryPointer: bindRequest('query_pointer', 'uint32 window'),
    queryKeymap: bind<number>('uint xcb_query_keymap(void *c)'),
    warpPointer: bindRequest(
      'warp_pointer',
      'uint32 src, uint32 dst, int16 src_x, int16 src_y, uint16 src_width, uint16 src_height, int16 x, int16 y',
    ),
    grabPointer: bindRequest(
      'grab_pointer',
      'uint8 owner_events, uint32 window, uint16 event_mask, uint8 pointer_mode, uint8 keyboard_mode, ' +
        'uint32 confine_to, uint32 cursor, uint32 time',
    ),
    ungrabPointer: bindRequest('ungrab_pointer', 'uint32 time'),
    grabKeyboard: bindRequest(
      'grab_keyboard',
      'uint8 owner_events, uint32 window, uint32 time, uint8 pointer_mode, uint8 keyboard_mode',
    ),
    ungrabKeyboard: bindRequest('ungrab_keyboard', 'uint32 time'),
    grabKey: bindRequest(
      'grab_key',
      'uint8 owner_events, uint32 window, uint16 modifiers, uint8 key, uint8 pointer_mode, uint8 keyboard_mode',
    ),
    changeKeyboardMapping: bindRequest(
      'change_keyboard_mapping',
      'uint8 keycode_count, uint8 first_keycode, uint8 keysyms_per_keycode, void *keysyms',
    ),

    createPixmap: bindRequest('create_pixmap', 'uint8 depth, uint32 pid, uint32 drawable, uint16 width, uint16 height'),
    freePixmap: bindRequest('free_pixmap', 'uint32 pixmap'),
    createGraphicsContext: bindRequest('create_gc', 'uint32 cid, uint32 drawable, uint32 value_mask, void *values'),
    freeGraphicsContext: bindRequest('free_gc', 'uint32 gc'),
    putImage: bindRequest(
      'put_image',
      'uint8 format, uint32 drawable, uint32 gc, uint16 width, uint16 height, int16 x, int16 y, uint8 left_pad, ' +
        'uint8 depth, uint32 data_len, void *data',
    ),
    clearArea: bindRequest('clear_area', 'uint8 exposures, uint32 window, int16 x, int16 y, uint16 w, uint16 h'),
    createCursor: bindRequest(
      'create_cursor',
      'uint32 cid, uint32 source, uint32 mask, uint16 fore_red, uint16 fore_green, uint16 fore_blue, ' +
        'uint16 back_red, uint16 back_green, uint16 back_blue, uint16 x, uint16 y',
    ),
  };
});
