"""Prints documents to A4 PDFs through WebKitGTK. Reads a JSON list of {html, landscape, marginMm, pdf}."""
import json
import sys
from pathlib import Path

import gi

gi.require_versions({"Gtk": "3.0", "WebKit2": "4.1"})
from gi.repository import Gtk, WebKit2

view = WebKit2.WebView()
window = Gtk.OffscreenWindow(child=view)
window.show_all()
view.connect("load-changed", lambda _, event: event == WebKit2.LoadEvent.FINISHED and Gtk.main_quit())

for job in json.load(sys.stdin):
    view.load_html(job["html"])
    Gtk.main()
    setup = Gtk.PageSetup()
    width, height = (297, 210) if job["landscape"] else (210, 297)
    setup.set_paper_size(Gtk.PaperSize.new_custom("a4", "a4", width, height, Gtk.Unit.MM))
    for side in ("top", "right", "bottom", "left"):
        getattr(setup, f"set_{side}_margin")(job["marginMm"], Gtk.Unit.MM)
    settings = Gtk.PrintSettings()
    settings.set_printer("Print to File")
    settings.set(Gtk.PRINT_SETTINGS_OUTPUT_FILE_FORMAT, "pdf")
    settings.set(Gtk.PRINT_SETTINGS_OUTPUT_URI, Path(job["pdf"]).as_uri())
    operation = WebKit2.PrintOperation(web_view=view, page_setup=setup, print_settings=settings)
    operation.connect("finished", Gtk.main_quit)
    operation.print_()
    Gtk.main()
