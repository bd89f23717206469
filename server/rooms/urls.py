from django.urls import path

from rooms.views import members, messages, rooms, websocket

urlpatterns = [
    path("rooms", rooms.RoomListView.as_view()),
    path("rooms/join", rooms.JoinRoomView.as_view()),
    path("rooms/<uuid:room_id>", rooms.RoomView.as_view()),
    path("rooms/<uuid:room_id>/join-code", rooms.JoinCodeView.as_view()),
    path("rooms/<uuid:room_id>/owner", rooms.RoomOwnerView.as_view()),
    path("rooms/<uuid:room_id>/leave", members.LeaveRoomView.as_view()),
    path("rooms/<uuid:room_id>/members", members.MemberListView.as_view()),
    path("rooms/<uuid:room_id>/members/<uuid:user_id>", members.MemberView.as_view()),
    path("rooms/<uuid:room_id>/removed-members", members.RemovedMemberListView.as_view()),
    path("rooms/<uuid:room_id>/removed-members/<uuid:user_id>", members.RemovedMemberView.as_view()),
    path("rooms/<uuid:room_id>/messages", messages.MessageListView.as_view()),
    path("rooms/<uuid:room_id>/read", messages.MarkReadView.as_view()),
    path("messages/lookup", messages.MessageLookupView.as_view()),
    path("messages/<uuid:message_id>/translate", messages.TranslateMessageView.as_view()),
    path("ws", websocket.WebSocketSchemaView.as_view()),
]
