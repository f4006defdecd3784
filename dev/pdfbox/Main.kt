import com.citelamp.pdf.reader.PdfPages
import com.citelamp.pdf.reader.needsPassword
import java.io.File
import kotlin.system.exitProcess

private const val LOCKED_STATUS = 2

/** Prints each page of the PDF that it is given, on a line of its own. */
fun main(arguments: Array<String>) {
  try {
    PdfPages(File(arguments.single())).use { pages ->
      System.out.bufferedWriter().use { out -> repeat(pages.count) { out.appendLine(pages.read(it)) } }
    }
  } catch (error: Exception) {
    if (needsPassword(error)) exitProcess(LOCKED_STATUS) else throw error
  }
}
