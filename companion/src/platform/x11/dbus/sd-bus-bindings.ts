import koffi from 'koffi';
import { createLazyValue, loadLibrary, type Pointer } from '../native-library';

/** Functions that return `int` return a negative errno on failure. */
export const loadSdBus = createLazyValue(() => {
  const bind = loadLibrary('libsystemd.so.0', 'libsystemd0');
  const handlerType = koffi.pointer(koffi.proto('int', ['void *', 'void *', 'void *']));
  return {
    createBus: bind<number>('int sd_bus_new(_Out_ void **bus)'),
    setAddress: bind<number>('int sd_bus_set_address(void *bus, const char *address)'),
    setBusClient: bind<number>('int sd_bus_set_bus_client(void *bus, int is_client)'),
    startBus: bind<number>('int sd_bus_start(void *bus)'),
    closeBus: bind('void *sd_bus_close_unref(void *bus)'),
    getFileDescriptor: bind<number>('int sd_bus_get_fd(void *bus)'),
    getPollEvents: bind<number>('int sd_bus_get_events(void *bus)'),
    processBus: bind<number>('int sd_bus_process(void *bus, void *message)'),
    addMatch: bind<number>(
      'int sd_bus_add_match_async(void *bus, void *slot, const char *match, void *callback, void *install_callback, ' +
        'void *userdata)',
    ),
    callMethod: bind<number>(
      'int sd_bus_call_async(void *bus, void *slot, void *message, void *callback, void *userdata, uint64 usec)',
    ),

    createMethodCall: bind<number>(
      'int sd_bus_message_new_method_call(void *bus, _Out_ void **message, const char *destination, ' +
        'const char *path, const char *interface, const char *member)',
    ),
    setAutoStart: bind<number>('int sd_bus_message_set_auto_start(void *message, int is_enabled)'),
    appendValue: bind<number>('int sd_bus_message_append_basic(void *message, char type, const char *value)'),
    enterContainer: bind<number>('int sd_bus_message_enter_container(void *message, char type, const char *contents)'),
    readValue: bind<number>('int sd_bus_message_read_basic(void *message, char type, void *value)'),
    freeMessage: bind('void *sd_bus_message_unref(void *message)'),

    /** Returns an `sd_bus_message_handler_t`, which the caller frees with `koffi.unregister`. `message` is borrowed. */
    registerHandler: (handleMessage: (message: Pointer) => void): Pointer =>
      koffi.register((message: Pointer) => {
        handleMessage(message);
        return 0;
      }, handlerType),
  };
});
