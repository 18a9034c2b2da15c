import { createLazyValue, loadLibrary, type Pointer } from '../native-library';

export const loadXkb = createLazyValue(() => {
  const bind = loadLibrary('libxkbcommon.so.0', 'libxkbcommon0');
  const bindX11 = loadLibrary('libxkbcommon-x11.so.0', 'libxkbcommon-x11-0');
  const bindXcb = loadLibrary('libxcb-xkb.so.1', 'libxcb-xkb1');
  return {
    /** One for each thread, which lives as long as the thread. */
    context: bind<Pointer>('void *xkb_context_new(int flags)')(0),
    freeKeymap: bind('void xkb_keymap_unref(void *keymap)'),
    countKeyLayouts: bind<number>('uint32 xkb_keymap_num_layouts_for_key(void *keymap, uint32 key)'),
    createState: bind<Pointer>('void *xkb_state_new(void *keymap)'),
    freeState: bind('void xkb_state_unref(void *state)'),
    updateState: bind(
      'int xkb_state_update_mask(void *state, uint32 depressed_mods, uint32 latched_mods, uint32 locked_mods, ' +
        'uint32 depressed_layout, uint32 latched_layout, uint32 locked_layout)',
    ),
    getKeysym: bind<number>('uint32 xkb_state_key_get_one_sym(void *state, uint32 key)'),
    convertKeysymToCodePoint: bind<number>('uint32 xkb_keysym_to_utf32(uint32 keysym)'),
    convertCodePointToKeysym: bind<number>('uint32 xkb_utf32_to_keysym(uint32 ucs)'),

    createComposeTable: bind<Pointer | null>(
      'void *xkb_compose_table_new_from_locale(void *context, const char *locale, int flags)',
    ),
    createComposeState: bind<Pointer>('void *xkb_compose_state_new(void *table, int flags)'),
    feedComposeState: bind<number>('int xkb_compose_state_feed(void *state, uint32 keysym)'),
    resetComposeState: bind('void xkb_compose_state_reset(void *state)'),
    getComposeStatus: bind<number>('int xkb_compose_state_get_status(void *state)'),
    getComposedText: bind<number>('int xkb_compose_state_get_utf8(void *state, void *buffer, size_t size)'),

    setUpExtension: bindX11<number>(
      'int xkb_x11_setup_xkb_extension(void *c, uint16 major, uint16 minor, int flags, void *major_out, ' +
        'void *minor_out, void *base_event_out, void *base_error_out)',
    ),
    getCoreKeyboardId: bindX11<number>('int32 xkb_x11_get_core_keyboard_device_id(void *c)'),
    readKeymap: bindX11<Pointer | null>(
      'void *xkb_x11_keymap_new_from_device(void *context, void *c, int32 device_id, int flags)',
    ),

    selectEvents: bindXcb<number>(
      'uint xcb_xkb_select_events(void *c, uint16 device, uint16 affect_which, uint16 clear, uint16 select_all, ' +
        'uint16 affect_map, uint16 map, void *details)',
    ),
    setClientFlags: bindXcb<number>(
      'uint xcb_xkb_per_client_flags(void *c, uint16 device, uint32 change, uint32 value, uint32 ctrls_to_change, ' +
        'uint32 auto_ctrls, uint32 auto_ctrls_values)',
    ),
    getState: bindXcb<number>('uint xcb_xkb_get_state(void *c, uint16 device)'),
    lockState: bindXcb<number>(
      'uint xcb_xkb_latch_lock_state(void *c, uint16 device, uint8 affect_mod_locks, uint8 mod_locks, ' +
        'uint8 lock_group, uint8 group_lock, uint8 affect_mod_latches, uint8 latch_group, uint16 group_latch)',
    ),
  };
});
