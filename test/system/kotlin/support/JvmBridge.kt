package app.pcmousecontrol.test

import app.pcmousecontrol.platform.jvm.DatagramSockets
import app.pcmousecontrol.platform.jvm.EventSink
import app.pcmousecontrol.platform.jvm.FileOpener
import app.pcmousecontrol.platform.jvm.FileStreams
import app.pcmousecontrol.platform.jvm.NetworkRoute
import app.pcmousecontrol.platform.jvm.RouteFinder
import app.pcmousecontrol.platform.jvm.WebSockets
import app.pcmousecontrol.platform.jvm.createOpusHead
import app.pcmousecontrol.platform.jvm.describeFailure
import app.pcmousecontrol.platform.jvm.findNalUnit
import app.pcmousecontrol.platform.jvm.listInterfaceAddresses
import java.io.File
import java.io.FileInputStream
import java.io.FileOutputStream
import java.io.PrintStream
import java.net.DatagramSocket
import java.net.Socket
import java.net.SocketException
import java.util.Base64
import java.util.Collections
import java.util.concurrent.Executors
import kotlin.system.exitProcess

private const val NULL_ARGUMENT = "-"
private const val SYNCHRONOUS_CALL_ID = "0"

/** Records what Android would be asked to do, and exposes the package's top-level functions. */
class Recorder :
    NetworkRoute,
    RouteFinder {
    private val boundSockets = Collections.synchronizedList(mutableListOf<Any>())
    private val occupancyChanges = Collections.synchronizedList(mutableListOf<Boolean>())

    @Volatile
    private var hasRoute = false

    @Volatile
    private var receiverCountAtBind = 0

    override fun findRoute(host: String): NetworkRoute? = if (hasRoute) this else null

    override fun bindSocket(socket: Socket) {
        boundSockets.add(socket)
    }

    override fun bindSocket(socket: DatagramSocket) {
        receiverCountAtBind = Thread.getAllStackTraces().keys.count { it.name == "DatagramReceiver" }
        boundSockets.add(socket)
    }

    fun enableRoute() {
        hasRoute = true
    }

    fun recordOccupancy(isOccupied: Boolean) {
        occupancyChanges.add(isOccupied)
    }

    fun getOccupancyChanges(): List<Boolean> = occupancyChanges.toList()

    fun describeBoundSockets(): List<String> =
        boundSockets.map { if (it is Socket) "TCP, tcpNoDelay=${it.tcpNoDelay}" else "UDP" }

    fun getReceiverCountAtBind(): Int = receiverCountAtBind

    fun describeSocketException(message: String) = describeFailure(SocketException(message))

    fun getInterfaceAddresses(lanName: String) = listInterfaceAddresses { it == lanName }

    fun getNalUnit(accessUnit: ByteArray, nalType: Int) = findNalUnit(accessUnit, nalType)

    fun getOpusHead() = createOpusHead()
}

private object PathOpener : FileOpener {
    override fun openForReading(uri: String) = FileInputStream(uri)

    override fun openForAppending(uri: String) = FileOutputStream(uri, true)
}

private fun escapeCharacter(character: Char): String =
    if (character in ' '..'~' && character !in "\"\\") "$character" else "\\u%04x".format(character.code)

private fun encodeJson(value: Any?): String = when (value) {
    is String -> value.asIterable().joinToString("", "\"", "\"", transform = ::escapeCharacter)
    is ByteArray -> "{\"base64\":\"${Base64.getEncoder().encodeToString(value)}\"}"
    is Map<*, *> -> value.entries.joinToString(",", "{", "}") { "${encodeJson(it.key)}:${encodeJson(it.value)}" }
    is List<*> -> value.joinToString(",", "[", "]", transform = ::encodeJson)
    else -> value.toString()
}

private fun decodeArgument(text: String, type: Class<*>): Any? = when {
    text == NULL_ARGUMENT -> null
    type == Int::class.java -> text.toInt()
    type == Long::class.java -> text.toLong()
    type == Boolean::class.java -> text.toBooleanStrict()
    type == String::class.java -> String(Base64.getDecoder().decode(text))
    else -> Base64.getDecoder().decode(text)
}

private fun callFunction(target: Any, functionName: String, arguments: List<String>): Map<String, Any?> = try {
    val method = target.javaClass.methods.single { it.name == functionName }
    val values = arguments.zip(method.parameterTypes.asList(), ::decodeArgument)
    mapOf("result" to method.invoke(target, *values.toTypedArray()))
} catch (error: Exception) {
    mapOf("error" to (error.cause ?: error).toString())
}

/**
 * Serves the `jvm` package to Node in place of Expo. Each line of `requestPath` is a call: its id, object, function and
 * arguments, separated by tabs. Synchronous results go to `replyPath`; asynchronous ones and events go to stdout.
 */
fun main(paths: Array<String>) {
    val (requestPath, replyPath) = paths
    val requests = File(requestPath).bufferedReader()
    val replies = PrintStream(FileOutputStream(replyPath), true)
    val executor = Executors.newCachedThreadPool()
    val recorder = Recorder()

    // Node does not read stdout during a synchronous call, so the thread that serves the call must not write to it.
    val outputExecutor = Executors.newSingleThreadExecutor()
    fun postMessage(message: Map<String, Any?>) = outputExecutor.execute { println(encodeJson(message)) }
    fun createSink(target: String) =
        EventSink { name, body -> postMessage(mapOf("event" to "$target.$name", "body" to body)) }
    val targets = mapOf(
        "recorder" to recorder,
        "webSockets" to WebSockets(createSink("webSockets"), recorder),
        "datagrams" to DatagramSockets("127.0.0.1", createSink("datagrams"), recorder, recorder::recordOccupancy),
        "files" to FileStreams(PathOpener),
    )

    for (line in requests.lineSequence()) {
        val fields = line.split('\t')
        val (callId, targetName, functionName) = fields
        fun runCall() = callFunction(targets.getValue(targetName), functionName, fields.drop(3))
        if (callId == SYNCHRONOUS_CALL_ID) {
            replies.println(encodeJson(runCall()))
        } else {
            executor.execute { postMessage(runCall() + ("callId" to callId)) }
        }
    }
    exitProcess(0)
}
