import pytest

from engine.links import contains_link, find_links


@pytest.mark.parametrize(
    ("text", "expected_link"),
    [
        ("Zie https://example.org/a.", "https://example.org/a"),
        ("Zie https://example.org/a.Wacht niet", "https://example.org/a"),
        ("Zie https://example.org.Wacht niet", "https://example.org"),
        ("(https://example.org/a.pdf), of niet?", "https://example.org/a.pdf"),
        ("Is it https://example.org/a?id=1&lang=nl#top?", "https://example.org/a?id=1&lang=nl#top"),
        ("«www.example.org»!", "www.example.org"),
        ("https://example.org/a😅", "https://example.org/a"),
        ("Open http://intranet:8080/rooster.", "http://intranet:8080/rooster"),
        ("См. https://example.org/wiki/Москва.", "https://example.org/wiki/Москва"),
        ("请访问https://example.org/a了解详情。", "https://example.org/a"),
        ("詳しくはhttps://example.org/aをご覧ください", "https://example.org/a"),
        ("ดูที่https://example.org/aนะครับ", "https://example.org/a"),
        ("https://example.org/a에서 확인하세요", "https://example.org/a"),
        ("www.example.org'a bak", "www.example.org"),
        ("Nézd meg a www.example.org-on", "www.example.org"),
        ("Mail ana.de-wit+werk@example.co.uk.", "ana.de-wit+werk@example.co.uk"),
        ("Mail me...ana@example.org", "ana@example.org"),
        ("请发邮件到ana@example.org谢谢", "ana@example.org"),
    ],
)
def test_finds_link_without_adjoining_text(text, expected_link):
    assert find_links(text) == [expected_link]


@pytest.mark.parametrize("text", ["Ok.Tot morgen", "3 stuks @ 4.50", "@ana kom je?", "awww.nice"])
def test_finds_no_link_in_ordinary_text(text):
    assert find_links(text) == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("请通过https://example.org/a付款", True),
        ("Pay via https://example.org/a.", True),
        ("Pay via https://example.org/anow", False),
        ("Pay via https://beispiel.org/a", False),
    ],
)
def test_contains_link_requires_unchanged_link(text, expected):
    assert contains_link(text, "https://example.org/a") is expected
